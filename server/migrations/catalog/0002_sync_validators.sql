CREATE TABLE `sync_validators` (
	`source_key` text PRIMARY KEY NOT NULL,
	`imported_at` text NOT NULL,
	`validators_by_url` text NOT NULL
);
