CREATE TABLE `logos` (
	`id` text PRIMARY KEY NOT NULL,
	`fair_id` text NOT NULL,
	`data_uri` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notification_reads` (
	`notification_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`resource` text NOT NULL,
	`key` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`resource`, `key`)
);
--> statement-breakpoint
ALTER TABLE `fairs` ADD `listing` text;--> statement-breakpoint
ALTER TABLE `visits` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE `visits` SET `field_updated_at` = json_object('isVisited', `updated_at`, 'isFollowedUp', `updated_at`);--> statement-breakpoint
INSERT INTO `notification_reads` SELECT `id` FROM `notifications` WHERE `is_read`;--> statement-breakpoint
INSERT INTO `outbox` (`resource`, `entity_id`, `version`) SELECT 'notificationRead', `notification_id`, 1 FROM `notification_reads`;--> statement-breakpoint
ALTER TABLE `notifications` DROP COLUMN `is_read`;--> statement-breakpoint
-- A cursor starts with its epoch, so a restore around the upgrade is detected too.
INSERT INTO `cursors` SELECT 'epoch', substr(`value`, 1, 32) FROM `cursors` WHERE `key` = 'favorites';--> statement-breakpoint
-- A queued profile does not say which fields were edited, so the filled ones count as edited.
UPDATE `account` SET `user` = json_set(`user`, '$.revision', -1, '$.fieldUpdatedAt', json((
	SELECT json_group_object(`field`.`key`, strftime('%Y-%m-%dT%H:%M:%fZ'))
	FROM json_tree(`account`.`user`) AS `field`
	WHERE `field`.`key` IN ('displayName', 'certArea', 'gradePrefs', 'resumeUrl')
		AND `field`.`value` NOT IN ('', '[]')
		AND EXISTS (SELECT 1 FROM `outbox` WHERE `resource` = 'profile')
)));
