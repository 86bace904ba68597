ALTER TABLE `farm_states` ADD `has_lost_history` integer DEFAULT false NOT NULL;--> statement-breakpoint
-- Only a restore asks for that review, and its phones may have yet to replay.
UPDATE `farm_states` SET `has_lost_history` = `advisors_need_review`;
