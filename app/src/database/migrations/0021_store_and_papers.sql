CREATE TABLE `papers` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer,
	`author_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`deleted` integer NOT NULL,
	`entry_number` integer,
	`date` text,
	`type` text,
	`safe_from` text,
	`job_id` text,
	`bounds` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `papers_by_farm` ON `papers` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer,
	`author_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`deleted` integer NOT NULL,
	`entry_number` integer,
	`date` text,
	`type` text,
	`safe_from` text,
	`job_id` text,
	`bounds` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `purchases_by_farm` ON `purchases` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `stock_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer,
	`author_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`deleted` integer NOT NULL,
	`entry_number` integer,
	`date` text,
	`type` text,
	`safe_from` text,
	`job_id` text,
	`bounds` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_counts_by_farm` ON `stock_counts` (`farm_id`,`deleted`,`date`,`type`);