import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type {
  Exhibitor,
  Fair,
  FloorPlan,
  Notification,
  Tip,
} from '../../api/types';
import { timestamp } from './timestamp';

/** Every fair that has been listed, whether or not it is still published. */
export const fairs = sqliteTable('fairs', {
  id: text().primaryKey(),
  name: text().notNull(),
  startsAt: timestamp().notNull(),
  timeZone: text().notNull(),
  /** Null while the fair is not published. */
  listing: text({ mode: 'json' }).$type<Fair>(),
});

export const exhibitors = sqliteTable(
  'exhibitors',
  {
    id: text().primaryKey(),
    fairId: text().notNull(),
    name: text().notNull(),
    type: text().$type<Exhibitor['type']>().notNull(),
    description: text().notNull(),
    city: text().$type<Exhibitor['city']>().notNull(),
    state: text().$type<Exhibitor['state']>().notNull(),
    gradeLevels: text({ mode: 'json' })
      .$type<Exhibitor['gradeLevels']>()
      .notNull(),
    subjects: text({ mode: 'json' }).$type<string[]>().notNull(),
    regions: text({ mode: 'json' }).$type<string[]>().notNull(),
    incentives: text({ mode: 'json' }).$type<string[]>().notNull(),
    openPositions: integer(),
    startingSalary: integer(),
    website: text(),
    applicationUrl: text(),
    contactEmail: text(),
    logoUrl: text(),
    boothId: text(),
    updatedAt: timestamp().notNull(),
    searchText: text().notNull(),
    sortName: text().notNull(),
    /** `subjects`, resolved through the vocabulary. */
    subjectNames: text({ mode: 'json' })
      .$type<string[]>()
      .notNull()
      .default([]),
    /** The version that `searchText` and `subjectNames` were derived with. */
    vocabularyVersion: integer().notNull().default(0),
  },
  table => [
    // Covers a query's words and the best match, so a keystroke reads only the rows of its page.
    index('exhibitors_search').on(
      table.fairId,
      table.sortName,
      table.searchText,
      table.boothId,
      table.type,
      table.gradeLevels,
      table.subjectNames,
      table.openPositions,
      table.id,
    ),
    index('exhibitors_booth').on(table.boothId),
  ],
);

export const booths = sqliteTable(
  'booths',
  {
    id: text().primaryKey(),
    fairId: text().notNull(),
    label: text().notNull(),
    x: real(),
    y: real(),
    searchText: text().notNull(),
    sortKey: text().notNull(),
  },
  // Covers the search for a label.
  table => [
    index('booths_search').on(table.fairId, table.searchText, table.id),
  ],
);

export const floorPlans = sqliteTable('floor_plans', {
  id: text().primaryKey(),
  fairId: text().notNull(),
  imageUrl: text().notNull(),
  widthPx: integer().notNull(),
  heightPx: integer().notNull(),
  version: integer().notNull(),
  entrancePosition: text({ mode: 'json' }).$type<
    FloorPlan['entrancePosition']
  >(),
});

export const logos = sqliteTable('logos', {
  /** The exhibitor's id. */
  id: text().primaryKey(),
  fairId: text().notNull(),
  dataUri: text().notNull(),
});

export const tips = sqliteTable('tips', {
  id: text().primaryKey(),
  fairId: text().notNull(),
  audience: text().$type<Tip['audience']>().notNull().default('all'),
  category: text().$type<Tip['category']>().notNull(),
  title: text().notNull(),
  bodyMarkdown: text().notNull(),
  order: integer().notNull(),
});

export const notifications = sqliteTable('notifications', {
  id: text().primaryKey(),
  fairId: text().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  targetType: text().$type<Notification['targetType']>().notNull(),
  targetId: text(),
  sentAt: timestamp().notNull(),
});
