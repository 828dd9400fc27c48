import { and, count, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import type { User } from '../api/types';
import type { AssessmentContent } from '../utils/assessmentSchema';
import {
  type AssessmentDraft,
  deleteDraft,
  findDraft,
  saveDraft,
} from './assessmentDraftRepository';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import {
  enqueueWrites,
  getSyncState,
  matchOutboxEntry,
  type SyncState,
} from './outboxRepository';
import { assessmentDrafts, assessments, outbox } from './schema';

export type AssessmentRow = typeof assessments.$inferSelect;

export type LocalAssessment = AssessmentRow & { syncState: SyncState };

/** The result of looking up a profile code. Both are unset until it is checked. */
export type CodeMatch = Pick<AssessmentRow, 'seeker' | 'isCodeUnknown'>;

export interface AssessmentScope {
  fairId: string;
  /** The exhibitor of the user's membership at the fair, or null with none. */
  exhibitorId: string | null;
}

export type AssessmentKey = Pick<
  AssessmentRow,
  'id' | 'fairId' | 'exhibitorId'
>;

interface SaveAssessmentInput {
  key: AssessmentKey;
  recruiter: Pick<User, 'id' | 'displayName'>;
  content: AssessmentContent;
  codeMatch: CodeMatch;
}

interface DeletedAssessment {
  id: string;
  draft: AssessmentDraft | null;
}

export const OUTBOX_JOIN_CONDITION = matchOutboxEntry(
  'assessment',
  assessments.id,
);

/** Lists the scope's assessments, newest first. */
export function listAssessments(
  reader: Reader,
  scope: AssessmentScope,
): Promise<LocalAssessment[]> {
  return selectAssessments(reader, matchScope(scope));
}

export async function countAssessments(
  reader: Reader,
  scope: AssessmentScope,
): Promise<number> {
  const row = await reader
    .select({ rowCount: count() })
    .from(assessments)
    .leftJoin(outbox, OUTBOX_JOIN_CONDITION)
    .where(and(eq(assessments.deleted, false), matchScope(scope)))
    .get();
  return row?.rowCount ?? 0;
}

/** Lists the fairs that have a draft or an assessment with an outbox entry. */
export async function listUnsentFairIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ fairId: assessments.fairId })
    .from(assessments)
    .innerJoin(outbox, OUTBOX_JOIN_CONDITION)
    .union(
      reader.select({ fairId: assessmentDrafts.fairId }).from(assessmentDrafts),
    );
  return rows.map(row => row.fairId);
}

export async function findAssessment(
  reader: Reader,
  id: string,
): Promise<LocalAssessment | null> {
  const [assessment] = await selectAssessments(reader, eq(assessments.id, id));
  return assessment ?? null;
}

export async function findAssessmentByCode(
  reader: Reader,
  key: { exhibitorId: string; recruiterId: string; seekerCode: string },
): Promise<LocalAssessment | null> {
  const [assessment] = await selectAssessments(
    reader,
    and(
      eq(assessments.exhibitorId, key.exhibitorId),
      eq(assessments.recruiterId, key.recruiterId),
      eq(assessments.seekerCode, key.seekerCode),
    ),
  );
  return assessment ?? null;
}

/** Stores and queues the assessment, and deletes its draft. */
export async function saveAssessment(
  transaction: Transaction,
  { key, recruiter, content, codeMatch }: SaveAssessmentInput,
  clock: ServerClock,
): Promise<void> {
  const storedRow = await findAssessmentRow(transaction, key.id);
  const updatedAt = clock.createTimestamp(storedRow?.updatedAt);
  await upsertRows(transaction, assessments, assessments.id, [
    {
      ...key,
      ...content,
      ...codeMatch,
      seekerCode: content.seekerCode || null,
      walkUpContact: content.walkUpContact || null,
      recruiterId: recruiter.id,
      recruiterName: recruiter.displayName,
      createdAt: storedRow?.createdAt ?? updatedAt,
      updatedAt,
      deleted: false,
    },
  ]);
  await enqueueWrites(transaction, 'assessment', [key.id]);
  await deleteDraft(transaction, key.id);
}

/** Deletes the draft and soft-deletes the saved row; either may be absent. */
export async function deleteAssessment(
  transaction: Transaction,
  id: string,
  clock: ServerClock,
): Promise<DeletedAssessment> {
  const draft = await findDraft(transaction, id);
  await deleteDraft(transaction, id);
  await setDeletedFlag(transaction, id, true, clock);
  return { id, draft };
}

export async function restoreAssessment(
  transaction: Transaction,
  { id, draft }: DeletedAssessment,
  clock: ServerClock,
): Promise<void> {
  await setDeletedFlag(transaction, id, false, clock);
  if (draft) {
    await saveDraft(transaction, draft, clock);
  }
}

async function setDeletedFlag(
  transaction: Transaction,
  id: string,
  deleted: boolean,
  clock: ServerClock,
): Promise<void> {
  const storedRow = await findAssessmentRow(transaction, id);
  if (!storedRow) {
    return;
  }
  await transaction
    .update(assessments)
    .set({ deleted, updatedAt: clock.createTimestamp(storedRow.updatedAt) })
    .where(eq(assessments.id, id));
  await enqueueWrites(transaction, 'assessment', [id]);
}

function findAssessmentRow(
  reader: Reader,
  id: string,
): Promise<AssessmentRow | undefined> {
  return reader.select().from(assessments).where(eq(assessments.id, id)).get();
}

/** Also matches unsent rows of a former exhibitor, which exist nowhere else. */
function matchScope({ fairId, exhibitorId }: AssessmentScope): SQL | undefined {
  return and(
    eq(assessments.fairId, fairId),
    or(
      exhibitorId ? eq(assessments.exhibitorId, exhibitorId) : undefined,
      isNotNull(outbox.entityId),
    ),
  );
}

async function selectAssessments(
  reader: Reader,
  condition: SQL | undefined,
): Promise<LocalAssessment[]> {
  const rows = await reader
    .select({ assessment: assessments, outboxEntry: outbox })
    .from(assessments)
    .leftJoin(outbox, OUTBOX_JOIN_CONDITION)
    .where(and(eq(assessments.deleted, false), condition))
    .orderBy(desc(assessments.createdAt));
  return rows.map(({ assessment, outboxEntry }) => ({
    ...assessment,
    syncState: getSyncState(outboxEntry),
  }));
}
