CREATE TABLE `server_identity` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO `server_identity` (`id`)
VALUES (iif(EXISTS (SELECT 1 FROM `users`), 'first-release', lower(hex(randomblob(16)))));
