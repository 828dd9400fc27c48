CREATE TABLE `favorite_changes` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`name` text NOT NULL,
	`previous_booth_label` text
);
--> statement-breakpoint
CREATE TABLE `interview_changes` (
	`interview_id` text PRIMARY KEY NOT NULL,
	`previous` text,
	`received_at` integer
);
