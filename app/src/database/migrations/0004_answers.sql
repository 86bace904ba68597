CREATE TABLE `answers` (
	`farm_id` text NOT NULL,
	`answered_id` text NOT NULL,
	`treatment_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`farm_id`, `answered_id`, `treatment_id`)
);
--> statement-breakpoint
DROP INDEX `incidents_open`;--> statement-breakpoint
CREATE INDEX `incidents_not_closed` ON `incidents` (farm_id) WHERE deleted = 0 AND body ->> 'status' <> 'closed';