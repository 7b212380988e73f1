CREATE TABLE `module_layouts` (
	`user_id` text PRIMARY KEY NOT NULL,
	`ordered_keys` text NOT NULL,
	`hidden_keys` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
