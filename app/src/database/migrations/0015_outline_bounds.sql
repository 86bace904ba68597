ALTER TABLE `campaigns` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `farms` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `incidents` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `machines` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `messages` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `outlines` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `people` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `photos` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `plot_groups` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `plots` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `read_markers` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `recipes` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `recommendations` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `records` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `signatures` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `trap_counts` ADD `bounds` text;--> statement-breakpoint
ALTER TABLE `traps` ADD `bounds` text;