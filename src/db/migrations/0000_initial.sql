CREATE TABLE `account` (
	`id` text PRIMARY KEY NOT NULL,
	`user` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `assessment_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`exhibitor_id` text NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `assessments` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`exhibitor_id` text NOT NULL,
	`recruiter_id` text,
	`recruiter_name` text NOT NULL,
	`seeker_code` text,
	`walk_up_name` text,
	`walk_up_contact` text,
	`is_code_unknown` integer NOT NULL,
	`seeker` text,
	`communication` integer,
	`knowledge` integer,
	`professionalism` integer,
	`overall` integer NOT NULL,
	`comment` text NOT NULL,
	`follow_up` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assessments_fair` ON `assessments` (`fair_id`);--> statement-breakpoint
CREATE TABLE `booths` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`label` text NOT NULL,
	`x` real,
	`y` real,
	`search_text` text NOT NULL,
	`sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `booths_fair` ON `booths` (`fair_id`);--> statement-breakpoint
CREATE TABLE `cursors` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exhibitors` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`description` text NOT NULL,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`grade_levels` text NOT NULL,
	`subjects` text NOT NULL,
	`regions` text NOT NULL,
	`incentives` text NOT NULL,
	`open_positions` integer,
	`starting_salary` integer,
	`website` text,
	`application_url` text,
	`contact_email` text,
	`logo_url` text,
	`booth_id` text,
	`updated_at` text NOT NULL,
	`search_text` text NOT NULL,
	`sort_name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exhibitors_fair_sort_name` ON `exhibitors` (`fair_id`,`sort_name`);--> statement-breakpoint
CREATE INDEX `exhibitors_booth` ON `exhibitors` (`booth_id`);--> statement-breakpoint
CREATE TABLE `fairs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`starts_at` text NOT NULL,
	`time_zone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`is_favorite` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `floor_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`image_url` text NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`version` integer NOT NULL,
	`entrance_position` text
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`updated_at` text NOT NULL,
	`base_revision` integer,
	`replaced_texts` text NOT NULL,
	`exhibitor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text,
	`sent_at` text NOT NULL,
	`is_read` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`resource` text NOT NULL,
	`entity_id` text NOT NULL,
	`version` integer NOT NULL,
	`rejection_code` text,
	`rejection_message` text,
	PRIMARY KEY(`resource`, `entity_id`)
);
--> statement-breakpoint
CREATE TABLE `tips` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`body_markdown` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`is_visited` integer NOT NULL,
	`is_followed_up` integer NOT NULL,
	`updated_at` text NOT NULL,
	`exhibitor` text NOT NULL
);
