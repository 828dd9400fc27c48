import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Assessment } from '../../api/types';
import type { AssessmentDraftContent } from '../assessmentContent';
import { timestamp } from './timestamp';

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
