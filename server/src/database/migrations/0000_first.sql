CREATE TABLE `attempts` (
	`limit_name` text NOT NULL,
	`subject` text NOT NULL,
	`made_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attempts_by_subject` ON `attempts` (`limit_name`,`subject`,`made_at`);--> statement-breakpoint
CREATE TABLE `farm_states` (
	`id` text PRIMARY KEY NOT NULL,
	`last_number` integer DEFAULT 0 NOT NULL,
	`next_serial` integer DEFAULT 1 NOT NULL,
	`deleted_at` integer,
	`advisors_need_review` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`farm_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`name_on_leaving` text,
	PRIMARY KEY(`farm_id`, `user_id`),
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `members_by_user` ON `members` (`user_id`);--> statement-breakpoint
CREATE TABLE `purged_farms` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`code` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`kind` text NOT NULL,
	`expires_at` integer NOT NULL,
	`used_by` text,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `invites_by_farm` ON `invites` (`farm_id`);--> statement-breakpoint
CREATE TABLE `log` (
	`farm_id` text NOT NULL,
	`number` integer NOT NULL,
	`token` text NOT NULL,
	`revision` text NOT NULL,
	`serial` integer NOT NULL,
	`entry` text NOT NULL,
	PRIMARY KEY(`farm_id`, `number`),
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `log_by_revision` ON `log` (`farm_id`,`revision`);--> statement-breakpoint
CREATE INDEX `log_by_serial` ON `log` (`farm_id`,`serial`);--> statement-breakpoint
CREATE TABLE `missing_photos` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`farm_id` text NOT NULL,
	`sha256` text NOT NULL,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `missing_photos_by_farm` ON `missing_photos` (`farm_id`,`sha256`);--> statement-breakpoint
CREATE TABLE `alerts` (
	`id` integer PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`farm_id` text NOT NULL,
	`sender_id` text NOT NULL,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `alerts_message_id_unique` ON `alerts` (`message_id`);--> statement-breakpoint
CREATE INDEX `alerts_by_sender` ON `alerts` (`sender_id`);--> statement-breakpoint
CREATE TABLE `awaited_receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`push_token` text NOT NULL,
	`sent_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_mail` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`due_at` integer NOT NULL,
	`mail` text NOT NULL,
	`state` text DEFAULT 'waiting' NOT NULL,
	`farm_id` text,
	`user_id` text NOT NULL,
	`alert_id` integer,
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `queued_mail_by_state` ON `queued_mail` (`state`,`due_at`);--> statement-breakpoint
CREATE INDEX `queued_mail_by_alert` ON `queued_mail` (`alert_id`);--> statement-breakpoint
CREATE TABLE `queued_pushes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`due_at` integer NOT NULL,
	`sign_in_id` text NOT NULL,
	`message` text NOT NULL,
	FOREIGN KEY (`sign_in_id`) REFERENCES `sign_ins`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `campaigns` (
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
CREATE INDEX `campaigns_by_farm` ON `campaigns` (`farm_id`);--> statement-breakpoint
CREATE TABLE `farms` (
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
CREATE INDEX `farms_by_farm` ON `farms` (`farm_id`);--> statement-breakpoint
CREATE TABLE `incidents` (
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
CREATE INDEX `incidents_by_farm` ON `incidents` (`farm_id`);--> statement-breakpoint
CREATE TABLE `machines` (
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
CREATE INDEX `machines_by_farm` ON `machines` (`farm_id`);--> statement-breakpoint
CREATE TABLE `messages` (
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
CREATE INDEX `messages_by_farm` ON `messages` (`farm_id`);--> statement-breakpoint
CREATE TABLE `people` (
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
CREATE INDEX `people_by_farm` ON `people` (`farm_id`);--> statement-breakpoint
CREATE TABLE `photos` (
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
CREATE INDEX `photos_by_farm` ON `photos` (`farm_id`);--> statement-breakpoint
CREATE TABLE `plots` (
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
CREATE INDEX `plots_by_farm` ON `plots` (`farm_id`);--> statement-breakpoint
CREATE TABLE `read_markers` (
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
CREATE INDEX `read_markers_by_farm` ON `read_markers` (`farm_id`);--> statement-breakpoint
CREATE TABLE `recommendations` (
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
CREATE INDEX `recommendations_by_farm` ON `recommendations` (`farm_id`);--> statement-breakpoint
CREATE TABLE `records` (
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
CREATE INDEX `records_by_farm` ON `records` (`farm_id`);--> statement-breakpoint
CREATE TABLE `signatures` (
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
CREATE INDEX `signatures_by_farm` ON `signatures` (`farm_id`);--> statement-breakpoint
CREATE TABLE `trap_counts` (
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
CREATE INDEX `trap_counts_by_farm` ON `trap_counts` (`farm_id`);--> statement-breakpoint
CREATE TABLE `traps` (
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
CREATE INDEX `traps_by_farm` ON `traps` (`farm_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`language` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sign_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`push_token` text,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sign_ins_push_token_unique` ON `sign_ins` (`push_token`);--> statement-breakpoint
CREATE INDEX `sign_ins_by_user` ON `sign_ins` (`user_id`);--> statement-breakpoint
CREATE TABLE `support_requests` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`subject` text NOT NULL,
	`text` text NOT NULL,
	`app_version` text NOT NULL,
	`catalogue_version` text,
	`received_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text DEFAULT '' NOT NULL,
	`role` text,
	`language` text NOT NULL,
	`tax_id` text DEFAULT '' NOT NULL,
	`ropo_number` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);