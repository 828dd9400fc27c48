ALTER TABLE `tips` ADD `audience` text DEFAULT 'all' NOT NULL;--> statement-breakpoint
-- Stored tips lack their audience. The server answers an unknown cursor with a snapshot.
UPDATE `cursors` SET `value` = 'unknown' WHERE `key` LIKE 'tips:%';--> statement-breakpoint
DELETE FROM `revisions` WHERE `resource` = 'tips';
