ALTER TABLE `campaigns` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `farms` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `incidents` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `machines` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `messages` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `people` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `photos` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `plots` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `read_markers` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `recommendations` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `records` ADD `job_id` text;--> statement-breakpoint
CREATE INDEX `records_by_job` ON `records` (job_id) WHERE job_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE `signatures` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `trap_counts` ADD `job_id` text;--> statement-breakpoint
ALTER TABLE `traps` ADD `job_id` text;