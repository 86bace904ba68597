CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`farm_id` text,
	`route` text NOT NULL,
	`title` text NOT NULL,
	`form_values` text NOT NULL,
	`base_revision` text
);
--> statement-breakpoint
CREATE TABLE `farm_syncs` (
	`farm_id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`lost_name` text,
	`advisors_need_review` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `last_sync` (
	`id` integer PRIMARY KEY NOT NULL,
	`finished_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log` (
	`number` integer NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`base_revision` text,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`body` text NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`editor_id` text NOT NULL,
	`serial` integer,
	PRIMARY KEY(`farm_id`, `number`)
);
--> statement-breakpoint
CREATE INDEX `log_by_row` ON `log` (`row_id`);--> statement-breakpoint
CREATE TABLE `members` (
	`farm_id` text NOT NULL,
	`user_id` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	PRIMARY KEY(`farm_id`, `user_id`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`farm_id` text NOT NULL,
	`revision` text NOT NULL,
	`base_revision` text,
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`body` text NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`editor_id` text NOT NULL,
	`serial` integer,
	`obstacle` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_revision` ON `outbox` (`revision`);--> statement-breakpoint
CREATE INDEX `outbox_by_farm` ON `outbox` (`farm_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_row` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE TABLE `breaches` (
	`farm_id` text NOT NULL,
	`campaign_id` text NOT NULL,
	`row_id` text NOT NULL,
	`breach` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `breaches_by_farm` ON `breaches` (`farm_id`,`campaign_id`);--> statement-breakpoint
CREATE TABLE `farm_reviews` (
	`farm_id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`unsigned_ids` text NOT NULL,
	`used_products` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `campaigns` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `campaigns_by_farm` ON `campaigns` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `farms` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `farms_by_farm` ON `farms` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `incidents` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `incidents_by_farm` ON `incidents` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE INDEX `incidents_open` ON `incidents` (farm_id) WHERE deleted = 0 AND body ->> 'status' = 'open';--> statement-breakpoint
CREATE TABLE `machines` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `machines_by_farm` ON `machines` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `messages` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_farm` ON `messages` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE INDEX `messages_in_order` ON `messages` (farm_id,serial);--> statement-breakpoint
CREATE TABLE `people` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `people_by_farm` ON `people` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `photos` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_farm` ON `photos` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE INDEX `photos_by_subject` ON `photos` (body ->> 'subjectId',farm_id,deleted);--> statement-breakpoint
CREATE TABLE `plots` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plots_by_farm` ON `plots` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `read_markers` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `read_markers_by_farm` ON `read_markers` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `recommendations` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recommendations_by_farm` ON `recommendations` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `records` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_farm` ON `records` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE INDEX `records_by_safe_day` ON `records` (farm_id,safe_from) WHERE safe_from IS NOT NULL;--> statement-breakpoint
CREATE TABLE `signatures` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `signatures_by_farm` ON `signatures` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `trap_counts` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trap_counts_by_farm` ON `trap_counts` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE INDEX `trap_counts_by_trap` ON `trap_counts` (body ->> 'trapId',date,updated_at);--> statement-breakpoint
CREATE TABLE `traps` (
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
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `traps_by_farm` ON `traps` (`farm_id`,`deleted`,`date`,`type`);--> statement-breakpoint
CREATE TABLE `seen_changes` (
	`key` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `support_requests` (
	`position` integer PRIMARY KEY NOT NULL,
	`request` text NOT NULL,
	`written_at` text NOT NULL,
	`is_sent` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unsent_photos` (
	`farm_id` text NOT NULL,
	`sha256` text NOT NULL,
	PRIMARY KEY(`farm_id`, `sha256`)
);
