CREATE TABLE `subscriptions` (
	`id` text PRIMARY KEY NOT NULL,
	`tier` text NOT NULL,
	`expires_at` text NOT NULL,
	`will_renew` integer NOT NULL,
	`purchased_at` text NOT NULL,
	`observed_at` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `entitlements` ADD `will_renew` integer DEFAULT false NOT NULL;