CREATE TABLE `price_models` (
	`id` integer PRIMARY KEY NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`last_seen_at` text NOT NULL,
	`expires_at_ms` integer NOT NULL,
	`parameters` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `price_models_name` ON `price_models` (`make`,`model`);--> statement-breakpoint
CREATE TABLE `valued_listings` (
	`price_model_id` integer NOT NULL,
	`longitude` real NOT NULL,
	`listing_id` integer NOT NULL,
	`latitude` real NOT NULL,
	`year` integer NOT NULL,
	`vin` text NOT NULL,
	`price` integer NOT NULL,
	`mileage` integer NOT NULL,
	`residual` real NOT NULL,
	`expires_at_ms` integer NOT NULL,
	PRIMARY KEY(`price_model_id`, `longitude`, `listing_id`),
	FOREIGN KEY (`price_model_id`) REFERENCES `price_models`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
