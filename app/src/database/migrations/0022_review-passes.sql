DROP INDEX `reviews_incomplete`;--> statement-breakpoint
ALTER TABLE `reviews` ADD `pass_id` text;--> statement-breakpoint
CREATE INDEX `reviews_incomplete` ON `reviews` (`farm_id`,`campaign_id`,`incomplete`,`pass_id`) WHERE incomplete IS NOT NULL;