CREATE TABLE `listing_feeds` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`location` text,
	`default_dealer_name` text,
	`default_zip` text,
	`content_hash` text NOT NULL,
	`confirmed_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `listing_feeds_name_unique` ON `listing_feeds` (`name`);--> statement-breakpoint
CREATE TABLE `listing_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`listing_id` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`url` text NOT NULL,
	FOREIGN KEY (`listing_id`) REFERENCES `listings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_photos_listing` ON `listing_photos` (`listing_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `listing_revisions` (
	`listing_id` integer NOT NULL,
	`seen_at` text NOT NULL,
	`price` integer,
	`mileage` integer,
	FOREIGN KEY (`listing_id`) REFERENCES `listings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_revisions_listing` ON `listing_revisions` (`listing_id`);--> statement-breakpoint
CREATE TABLE `listings` (
	`id` integer PRIMARY KEY NOT NULL,
	`feed_id` integer NOT NULL,
	`vin` text NOT NULL,
	`make` text,
	`model` text,
	`year` integer,
	`series` text,
	`trim` text,
	`price` integer,
	`mileage` integer,
	`is_new` integer NOT NULL,
	`dealer_name` text,
	`city` text,
	`state` text,
	`latitude` real,
	`longitude` real,
	`url` text,
	`history_report_url` text,
	`photo_id` text,
	`paint_name` text,
	`paint_code` text,
	`paint_hex` text,
	`in_stock_date` text,
	`first_seen_at` text NOT NULL,
	`changed_at` text NOT NULL,
	`last_seen_at` text NOT NULL,
	`removed_at` text,
	FOREIGN KEY (`feed_id`) REFERENCES `listing_feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listings_vin` ON `listings` (`vin`);--> statement-breakpoint
CREATE INDEX `listings_feed` ON `listings` (`feed_id`);--> statement-breakpoint
CREATE INDEX `listings_model` ON `listings` (`make`,`model`,`year`);