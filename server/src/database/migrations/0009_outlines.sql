CREATE TABLE `outlines` (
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
CREATE INDEX `outlines_by_farm` ON `outlines` (`farm_id`);