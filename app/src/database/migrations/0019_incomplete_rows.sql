ALTER TABLE `reviews` ADD `incomplete` text;--> statement-breakpoint
CREATE INDEX `reviews_incomplete` ON `reviews` (`farm_id`,`campaign_id`,`incomplete`) WHERE incomplete IS NOT NULL;