CREATE TABLE `apple_tokens` (
	`user_id` text NOT NULL,
	`subject` text NOT NULL,
	`client_id` text NOT NULL,
	`refresh_token` text NOT NULL,
	PRIMARY KEY(`user_id`, `subject`, `client_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deletion_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `deletion_links_user` ON `deletion_links` (`user_id`);