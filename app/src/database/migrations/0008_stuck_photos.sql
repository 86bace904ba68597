ALTER TABLE `farm_syncs` ADD `cited_names` text;--> statement-breakpoint
ALTER TABLE `unsent_photos` ADD `obstacle` text;--> statement-breakpoint
ALTER TABLE `unsent_photos` ADD `failures` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `unsent_photos` ADD `rests_since` text;--> statement-breakpoint
ALTER TABLE `unsent_photos` ADD `hidden` integer DEFAULT false NOT NULL;