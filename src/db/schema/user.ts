import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ExhibitorSummary, User, Visit } from '../../api/types';
import { timestamp } from './timestamp';

/** One row: the owner of the database file. */
export const account = sqliteTable('account', {
  id: text().primaryKey(),
  user: text({ mode: 'json' }).$type<User>().notNull(),
});

export const notificationReads = sqliteTable('notification_reads', {
  notificationId: text().primaryKey(),
});

export const favorites = sqliteTable('favorites', {
  exhibitorId: text().primaryKey(),
  isFavorite: integer({ mode: 'boolean' }).notNull(),
  updatedAt: timestamp().notNull(),
});

/** A favorite as it was before it moved or withdrew, until the seeker dismisses that. Not synced. */
export const favoriteChanges = sqliteTable('favorite_changes', {
  exhibitorId: text().primaryKey(),
  fairId: text().notNull(),
  name: text().notNull(),
  previousBoothLabel: text(),
});

export const visits = sqliteTable('visits', {
  exhibitorId: text().primaryKey(),
  isVisited: integer({ mode: 'boolean' }).notNull(),
  isFollowedUp: integer({ mode: 'boolean' }).notNull(),
  isTopChoice: integer({ mode: 'boolean' }).notNull().default(false),
  /** The booth's number in the visit order when it was visited, or 0. */
  stopNumber: integer().notNull().default(0),
  updatedAt: timestamp().notNull(),
  fieldUpdatedAt: text({ mode: 'json' })
    .$type<Visit['fieldUpdatedAt']>()
    .notNull()
    .default({}),
  exhibitor: text({ mode: 'json' }).$type<ExhibitorSummary>().notNull(),
});

export const notes = sqliteTable('notes', {
  exhibitorId: text().primaryKey(),
  text: text().notNull(),
  updatedAt: timestamp().notNull(),
  /** The server revision that `text` derives from; null if it is unknown. */
  baseRevision: integer(),
  /** The text of the last push, until its response arrives. */
  unconfirmedText: text(),
  replacedTexts: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** Replaced texts that the user discarded, until a push has removed them from the server. */
  discardedTexts: text({ mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
  /** Whether the queued write has only `discardedTexts` to send. */
  isTextUnchanged: integer({ mode: 'boolean' }).notNull().default(false),
  exhibitor: text({ mode: 'json' }).$type<ExhibitorSummary>().notNull(),
});
