DROP INDEX `booths_fair`;--> statement-breakpoint
CREATE INDEX `booths_search` ON `booths` (`fair_id`,`search_text`,`id`);--> statement-breakpoint
ALTER TABLE `exhibitors` ADD `subject_names` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `exhibitors` ADD `vocabulary_version` integer DEFAULT 0 NOT NULL;