CREATE TABLE `market_snapshots` (
	`vin` text NOT NULL,
	`zip` text NOT NULL,
	`is_sample` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`document` text NOT NULL,
	PRIMARY KEY(`vin`, `zip`)
);
