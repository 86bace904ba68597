ALTER TABLE `members` ADD `until` text;--> statement-breakpoint
ALTER TABLE `members` ADD `team_id` text;--> statement-breakpoint
ALTER TABLE `members` ADD `team_name` text;