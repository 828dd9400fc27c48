CREATE TABLE `interview_edits` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `interviewers` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`members` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `interviews` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`content` text NOT NULL
);
