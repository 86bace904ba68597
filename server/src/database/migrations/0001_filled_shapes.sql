CREATE TABLE `filled_shapes` (
	`fingerprint` text NOT NULL
);
