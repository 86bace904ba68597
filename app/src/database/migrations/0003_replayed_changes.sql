ALTER TABLE `outbox` ADD `replayed` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `outbox` SET `replayed` = 1 WHERE `serial` IS NOT NULL;
