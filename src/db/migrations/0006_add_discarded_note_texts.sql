ALTER TABLE `notes` ADD `discarded_texts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `is_text_unchanged` integer DEFAULT false NOT NULL;