CREATE TABLE `candidate_schedules` (
	`fair_id` text NOT NULL,
	`seeker_code` text NOT NULL,
	`source` text NOT NULL,
	`busy_starts` text NOT NULL,
	PRIMARY KEY(`fair_id`, `seeker_code`, `source`)
);
--> statement-breakpoint
CREATE TABLE `offer_defaults` (
	`exhibitor_id` text PRIMARY KEY NOT NULL,
	`location` text NOT NULL,
	`shares_email` integer NOT NULL
);
