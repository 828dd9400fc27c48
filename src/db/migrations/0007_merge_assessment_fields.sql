ALTER TABLE `assessment_drafts` ADD `base_content` text;--> statement-breakpoint
ALTER TABLE `assessments` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;