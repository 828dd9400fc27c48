-- A profile that version 0.1.0 queued (revision -1) may hold a field that the user emptied.
-- The server dates the values that it had at its upgrade to `createdAt`, so an empty field
-- dated just after it replaces those values and loses to every later edit.
UPDATE `account` SET `user` = json_set(`user`, '$.fieldUpdatedAt', json_patch(
	(
		SELECT json_group_object(
			`field`.`key`,
			strftime('%Y-%m-%dT%H:%M:%fZ', json_extract(`account`.`user`, '$.createdAt'), '+0.001 seconds')
		)
		FROM json_each(`account`.`user`, '$.profile') AS `field`
		WHERE `field`.`key` IN ('certArea', 'gradePrefs', 'resumeUrl')
	),
	json_extract(`user`, '$.fieldUpdatedAt')
))
WHERE json_extract(`user`, '$.revision') = -1
	AND EXISTS (SELECT 1 FROM `outbox` WHERE `resource` = 'profile');
