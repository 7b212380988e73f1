CREATE TABLE `complaint_counts` (
	`make` text NOT NULL,
	`year` integer NOT NULL,
	`model` text NOT NULL,
	`model_set` text NOT NULL,
	`total_count` integer NOT NULL,
	`counts` text NOT NULL,
	PRIMARY KEY(`make`, `year`, `model_set`, `model`)
);
--> statement-breakpoint
CREATE TABLE `complaint_period` (
	`period_start` text NOT NULL,
	`period_end` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `epa_vehicles` (
	`make` text NOT NULL,
	`year` integer NOT NULL,
	`model` text NOT NULL,
	`vehicle` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `epa_vehicles_make_year` ON `epa_vehicles` (`make`,`year`);--> statement-breakpoint
CREATE TABLE `investigation_models` (
	`make` text NOT NULL,
	`year` integer NOT NULL,
	`model` text NOT NULL,
	`action_number` text NOT NULL,
	`campaign_number` text NOT NULL,
	PRIMARY KEY(`make`, `year`, `model`, `action_number`, `campaign_number`)
);
--> statement-breakpoint
CREATE TABLE `investigations` (
	`action_number` text PRIMARY KEY NOT NULL,
	`investigation` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recall_campaigns` (
	`campaign_number` text PRIMARY KEY NOT NULL,
	`recall` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recall_models` (
	`make` text NOT NULL,
	`year` integer NOT NULL,
	`model` text NOT NULL,
	`campaign_number` text NOT NULL,
	`period` text NOT NULL,
	PRIMARY KEY(`make`, `year`, `model`, `campaign_number`, `period`)
);
--> statement-breakpoint
CREATE INDEX `recall_models_campaign` ON `recall_models` (`campaign_number`);--> statement-breakpoint
CREATE INDEX `recall_models_period` ON `recall_models` (`period`);--> statement-breakpoint
CREATE TABLE `tested_vehicles` (
	`make` text NOT NULL,
	`year` integer NOT NULL,
	`model` text NOT NULL,
	`vehicle` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tested_vehicles_make_year` ON `tested_vehicles` (`make`,`year`);