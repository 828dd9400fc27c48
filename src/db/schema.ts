import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type {
  Assessment,
  Exhibitor,
  ExhibitorSummary,
  Fair,
  FloorPlan,
  Interview,
  Interviewer,
  Notification,
  Tip,
  User,
  Visit,
} from '../api/types';
import type { AssessmentDraftContent } from './assessmentContent';

// There are no foreign keys: endpoints are pulled independently, and a user's
// rows outlive the exhibitor, fair and membership that they refer to.

/** ISO 8601 text, normalized to UTC milliseconds so that it sorts by time. */
const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'text',
  toDriver: value => new Date(value).toISOString(),
});

/** One row: the owner of the database file. */
export const account = sqliteTable('account', {
  id: text().primaryKey(),
  user: text({ mode: 'json' }).$type<User>().notNull(),
});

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
    // Covers the text search, so a keystroke reads no row that it rejects.
    index('exhibitors_search').on(
      table.fairId,
      table.sortName,
      table.searchText,
      table.boothId,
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

export const notificationReads = sqliteTable('notification_reads', {
  notificationId: text().primaryKey(),
});

export const favorites = sqliteTable('favorites', {
  exhibitorId: text().primaryKey(),
  isFavorite: integer({ mode: 'boolean' }).notNull(),
  updatedAt: timestamp().notNull(),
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

export const assessments = sqliteTable(
  'assessments',
  {
    id: text().primaryKey(),
    fairId: text().notNull(),
    exhibitorId: text().notNull(),
    /** Null after the recruiter has deleted their account. */
    recruiterId: text(),
    recruiterName: text().notNull(),
    seekerCode: text(),
    walkUpName: text(),
    walkUpContact: text(),
    isCodeUnknown: integer({ mode: 'boolean' }).notNull(),
    seeker: text({ mode: 'json' }).$type<Assessment['seeker']>(),
    communication: integer(),
    knowledge: integer(),
    professionalism: integer(),
    overall: integer().notNull(),
    comment: text().notNull(),
    followUp: text().$type<Assessment['followUp']>().notNull(),
    createdAt: timestamp().notNull(),
    updatedAt: timestamp().notNull(),
    /** The edit times of the fields that are older than `updatedAt`. */
    fieldUpdatedAt: text({ mode: 'json' })
      .$type<Assessment['fieldUpdatedAt']>()
      .notNull()
      .default({}),
    deleted: integer({ mode: 'boolean' }).notNull(),
  },
  table => [index('assessments_fair').on(table.fairId)],
);

export const assessmentDrafts = sqliteTable('assessment_drafts', {
  /** The id of the assessment that the draft edits or becomes. */
  id: text().primaryKey(),
  fairId: text().notNull(),
  exhibitorId: text().notNull(),
  content: text({ mode: 'json' }).$type<AssessmentDraftContent>().notNull(),
  /** The saved content that the editor started from; null for a new assessment. */
  baseContent: text({ mode: 'json' }).$type<AssessmentDraftContent>(),
  updatedAt: timestamp().notNull(),
});

const interviewColumns = {
  id: text().primaryKey(),
  /** The exhibitor's id on a recruiter's phone; empty for a seeker's own. */
  scopeId: text().notNull(),
  content: text({ mode: 'json' }).$type<Interview>().notNull(),
};

/** The server's copy of each interview. */
export const interviews = sqliteTable('interviews', interviewColumns);

/** The user's version, until the server accepts it. A refused move must not hide the time that stands. */
export const interviewEdits = sqliteTable('interview_edits', interviewColumns);

export const interviewers = sqliteTable('interviewers', {
  exhibitorId: text().primaryKey(),
  members: text({ mode: 'json' }).$type<Interviewer[]>().notNull(),
});

/** What recruiters did to a seeker's interviews, until the seeker answers or dismisses it. Not synced. */
export const interviewChanges = sqliteTable('interview_changes', {
  interviewId: text().primaryKey(),
  /** What the phone showed before; null for a new offer. */
  previous: text({ mode: 'json' }).$type<Interview>(),
  /** In device time. Null for the first pull, which also brings old offers. */
  receivedAt: integer(),
});

/** A favorite as it was before it moved or withdrew, until the seeker dismisses that. Not synced. */
export const favoriteChanges = sqliteTable('favorite_changes', {
  exhibitorId: text().primaryKey(),
  fairId: text().notNull(),
  name: text().notNull(),
  previousBoothLabel: text(),
});

/** When a candidate is busy, in milliseconds since the epoch, kept for offers made offline. */
export const candidateSchedules = sqliteTable(
  'candidate_schedules',
  {
    fairId: text().notNull(),
    seekerCode: text().notNull(),
    source: text().$type<'qrCode' | 'lookup'>().notNull(),
    busyStarts: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.fairId, table.seekerCode, table.source] }),
  ],
);

/** What the recruiter chose for their last offer. */
export const offerDefaults = sqliteTable('offer_defaults', {
  exhibitorId: text().primaryKey(),
  location: text().notNull(),
  sharesEmail: integer({ mode: 'boolean' }).notNull(),
});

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
