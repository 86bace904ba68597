CREATE TABLE `citations` (
	`cited_id` text NOT NULL,
	`farm_id` text NOT NULL,
	`date` text NOT NULL,
	`row_id` text NOT NULL,
	`type` text,
	PRIMARY KEY(`farm_id`, `cited_id`, `date`, `row_id`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `derivations` (
	`name` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_queue` (
	`position` integer PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `review_queue_by_row` ON `review_queue` (`farm_id`,`table_name`,`row_id`);--> statement-breakpoint
CREATE TABLE `reviews` (
	`farm_id` text NOT NULL,
	`campaign_id` text NOT NULL,
	`row_id` text NOT NULL,
	`breach_count` integer NOT NULL,
	`is_unsigned` integer NOT NULL,
	PRIMARY KEY(`farm_id`, `row_id`, `campaign_id`)
);
--> statement-breakpoint
DROP TABLE `breaches`;--> statement-breakpoint
DROP TABLE `farm_reviews`;