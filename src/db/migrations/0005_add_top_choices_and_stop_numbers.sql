ALTER TABLE `visits` ADD `is_top_choice` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `visits` ADD `stop_number` integer DEFAULT 0 NOT NULL;