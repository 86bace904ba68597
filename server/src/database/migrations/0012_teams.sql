CREATE TABLE `colleagues` (
	`seniority` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`team_id` text NOT NULL,
	`user_id` text NOT NULL,
	FOREIGN KEY (`team_id`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `colleagues_user_id_unique` ON `colleagues` (`user_id`);--> statement-breakpoint
CREATE INDEX `colleagues_by_team` ON `colleagues` (`team_id`);--> statement-breakpoint
CREATE TABLE `team_shares` (
	`farm_id` text NOT NULL,
	`team_id` text NOT NULL,
	`shared_by` text NOT NULL,
	`state` text NOT NULL,
	`owner_id` text NOT NULL,
	PRIMARY KEY(`farm_id`, `shared_by`),
	FOREIGN KEY (`farm_id`) REFERENCES `farm_states`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`team_id`) REFERENCES `teams`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `team_shares_by_team` ON `team_shares` (`team_id`);--> statement-breakpoint
CREATE INDEX `team_shares_by_owner` ON `team_shares` (`owner_id`,`state`);--> statement-breakpoint
CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`code` text,
	`code_expires_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `teams_code_unique` ON `teams` (`code`);--> statement-breakpoint
ALTER TABLE `members` ADD `team_id` text;