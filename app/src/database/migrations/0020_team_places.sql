CREATE TABLE `team_places` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`has_ended` integer NOT NULL
);
