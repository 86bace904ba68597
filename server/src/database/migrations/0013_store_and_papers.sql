CREATE TABLE `papers` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer NOT NULL,
	`author_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `papers_by_farm` ON `papers` (`farm_id`);--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer NOT NULL,
	`author_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `purchases_by_farm` ON `purchases` (`farm_id`);--> statement-breakpoint
CREATE TABLE `stock_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer NOT NULL,
	`author_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stock_counts_by_farm` ON `stock_counts` (`farm_id`);