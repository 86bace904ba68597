CREATE TABLE `revoked_sign_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`revocation` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
