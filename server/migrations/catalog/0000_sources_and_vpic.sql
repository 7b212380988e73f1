CREATE TABLE `catalog_sources` (
	`key` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`imported_at` text NOT NULL,
	`row_count` integer NOT NULL,
	`is_sample` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vpic_element_weights` (
	`element_id` integer PRIMARY KEY NOT NULL,
	`weight` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vpic_engine_models` (
	`name` text PRIMARY KEY NOT NULL,
	`attributes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vpic_models` (
	`id` integer PRIMARY KEY NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vpic_patterns` (
	`schema_id` integer NOT NULL,
	`key` text NOT NULL,
	`descriptor_glob` text NOT NULL,
	`serial_glob` text,
	`attributes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vpic_patterns_schema` ON `vpic_patterns` (`schema_id`,`descriptor_glob`);--> statement-breakpoint
CREATE TABLE `vpic_schema_links` (
	`wmi` text NOT NULL,
	`schema_id` integer NOT NULL,
	`year_from` integer NOT NULL,
	`year_to` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vpic_schema_links_wmi` ON `vpic_schema_links` (`wmi`,`year_to`,`year_from`,`schema_id`);--> statement-breakpoint
CREATE TABLE `vpic_specs` (
	`model_id` integer NOT NULL,
	`year` integer,
	`make_id` integer NOT NULL,
	`vehicle_type_id` integer,
	`required_attributes` text NOT NULL,
	`attributes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vpic_specs_model` ON `vpic_specs` (`model_id`,`year`);--> statement-breakpoint
CREATE TABLE `vpic_wmis` (
	`wmi` text PRIMARY KEY NOT NULL,
	`manufacturer` text,
	`make_ids` text NOT NULL,
	`vehicle_type_id` integer,
	`truck_type_id` integer,
	`public_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vpic_year_overrides` (
	`descriptor` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL
);
