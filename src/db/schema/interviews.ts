import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Interview, Interviewer } from '../../api/types';

const interviewColumns = {
  id: text().primaryKey(),
  /** The exhibitor's id on a recruiter's phone; empty for a seeker's own. */
  scopeId: text().notNull(),
  content: text({ mode: 'json' }).$type<Interview>().notNull(),
};

/** The server's copy of each interview. */
export const interviews = sqliteTable('interviews', interviewColumns);

/** The user's version, until the server accepts it. A rejected move must not hide the confirmed time. */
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
