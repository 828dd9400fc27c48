import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { assessments } from './assessments';
import { interviewEdits } from './interviews';
import { account, favorites, notes, notificationReads, visits } from './user';

/** For each kind of outbox entry, the column that its `entityId` refers to. */
export const OUTBOX_KEY_COLUMNS = {
  assessment: assessments.id,
  favorite: favorites.exhibitorId,
  interview: interviewEdits.id,
  note: notes.exhibitorId,
  notificationRead: notificationReads.notificationId,
  profile: account.id,
  visit: visits.exhibitorId,
};

/** One entry per local row that the server has not accepted yet. */
export const outbox = sqliteTable(
  'outbox',
  {
    resource: text().$type<keyof typeof OUTBOX_KEY_COLUMNS>().notNull(),
    entityId: text().notNull(),
    /** Incremented by each local write, to detect one made during a push. */
    version: integer().notNull(),
    rejectionCode: text(),
    rejectionMessage: text(),
  },
  table => [primaryKey({ columns: [table.resource, table.entityId] })],
);

export const cursors = sqliteTable('cursors', {
  /** Endpoint and scope, such as `exhibitors:<fairId>`. */
  key: text().primaryKey(),
  value: text().notNull(),
});

/** The announced revisions at each resource's last pull. */
export const revisions = sqliteTable(
  'revisions',
  {
    resource: text().notNull(),
    key: text().notNull(),
    value: text().notNull(),
  },
  table => [primaryKey({ columns: [table.resource, table.key] })],
);
