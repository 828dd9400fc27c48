DROP INDEX `exhibitors_fair_sort_name`;--> statement-breakpoint
CREATE INDEX `exhibitors_search` ON `exhibitors` (`fair_id`,`sort_name`,`search_text`,`booth_id`);