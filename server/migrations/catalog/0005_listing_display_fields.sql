ALTER TABLE `listings` ADD `display_trim` text;--> statement-breakpoint
ALTER TABLE `listings` ADD `body_type` text;