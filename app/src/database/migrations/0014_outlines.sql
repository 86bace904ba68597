CREATE TABLE `outlines` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outlines_by_farm` ON `outlines` (`farm_id`,`deleted`,`date`,`type`);