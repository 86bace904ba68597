ALTER TABLE `farm_syncs` ADD `absence` text;--> statement-breakpoint
ALTER TABLE `log` ADD `restored_by` text;--> statement-breakpoint
UPDATE `outbox` SET `obstacle` = NULL WHERE `obstacle` ->> 'kind' = 'unclaimed';
