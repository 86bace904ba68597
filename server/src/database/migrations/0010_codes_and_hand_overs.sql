ALTER TABLE `invites` ADD `is_cancelled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `invites` ADD `until` text;