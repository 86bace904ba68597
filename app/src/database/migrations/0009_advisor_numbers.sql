ALTER TABLE `members` ADD `tax_id` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `members` ADD `ropo_number` text DEFAULT '' NOT NULL;