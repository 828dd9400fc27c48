import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import type { Assessment, Delta } from '../api/types';
import { type AssessmentRow, OUTBOX_JOIN_CONDITION } from './assessmentQueries';
import { deleteRows, ROWS_PER_STATEMENT, upsertRows } from './bulkWrites';
import { deleteCursor } from './cursorRepository';
import type { Reader, Transaction } from './database';
import {
  deleteEntries,
  enqueueWrites,
  listQueuedIds,
  type OutboxEntry,
} from './outboxRepository';
import { assessments, outbox } from './schema';

interface QueuedAssessment {
  assessment: AssessmentRow;
  entry: OutboxEntry;
}

/** The recruiter and the exhibitor that a delta was fetched for. */
interface DeltaOwner {
  userId: string;
  exhibitorId: string;
}

/** Rejections that end with no edit: by a new membership, or after an hour. */
const TEMPORARY_ERROR_CODES = [
  'membership_required',
  'exhibitor_mismatch',
  'rate_limit_exceeded',
];

/** Rejections of a deletion after which the user has no row left to delete. */
const UNREACHABLE_ROW_ERROR_CODES = [
  'membership_required',
  'assessment_not_found',
];

export function buildAssessmentCursorKey(exhibitorId: string): string {
  return `assessments:${exhibitorId}`;
}

/** Lists pending and rejected assessments, soft-deleted ones included. */
export function listQueuedAssessments(
  reader: Reader,
): Promise<QueuedAssessment[]> {
  return reader
    .select({ assessment: assessments, entry: outbox })
    .from(assessments)
    .innerJoin(outbox, OUTBOX_JOIN_CONDITION);
}

export function listAssessmentRows(
  reader: Reader,
  ids: string[],
): Promise<AssessmentRow[]> {
  return reader.select().from(assessments).where(inArray(assessments.id, ids));
}

export function storeAssessments(
  transaction: Transaction,
  items: Assessment[],
): Promise<void> {
  // The entered name is kept beside a seeker, for when the code is removed again.
  const rows = items.map(item => ({
    ...item,
    walkUpName: item.walkUpName ?? item.enteredName,
  }));
  return upsertRows(transaction, assessments, assessments.id, rows);
}

/**
 * A soft-deleted row is not listed, so its rejection would be invisible. A row
 * that the user cannot access stays deleted on this phone; after any
 * other rejection the server may still have it, so it is listed again.
 */
export async function resolveRejectedDeletions(
  transaction: Transaction,
): Promise<void> {
  for (const { assessment, entry } of await listQueuedAssessments(
    transaction,
  )) {
    if (!assessment.deleted || entry.rejectionCode === null) {
      continue;
    }
    if (UNREACHABLE_ROW_ERROR_CODES.includes(entry.rejectionCode)) {
      await deleteEntries(transaction, 'assessment', [assessment.id]);
    } else {
      await updateDeletedFlags(transaction, [assessment.id], false);
    }
  }
}

export async function applyAssessmentDelta(
  transaction: Transaction,
  delta: Delta<Assessment>,
  owner: DeltaOwner,
): Promise<void> {
  if (delta.isSnapshot) {
    await deleteMissingColleagueRows(transaction, delta.items, owner);
  }
  const queuedIds = await listQueuedIds(transaction, 'assessment');
  await storeAssessments(
    transaction,
    delta.items.filter(item => !queuedIds.has(item.id)),
  );
  // The rows are kept, so that Undo still works after the deletion has synced.
  await updateDeletedFlags(
    transaction,
    delta.deletedIds.filter(id => !queuedIds.has(id)),
    true,
  );
}

/**
 * Deletes colleagues' assessments at exhibitors other than `memberExhibitorIds`.
 * The user's own stay: after a restore that predates the membership, they are
 * the only copy.
 */
export async function purgeFormerColleagues(
  transaction: Transaction,
  userId: string,
  memberExhibitorIds: string[],
): Promise<void> {
  const formerRows = await transaction
    .select({
      id: assessments.id,
      exhibitorId: assessments.exhibitorId,
      recruiterId: assessments.recruiterId,
    })
    .from(assessments)
    .where(notInArray(assessments.exhibitorId, memberExhibitorIds));
  const purgedRows = formerRows.filter(row => row.recruiterId !== userId);
  await deleteRows(
    transaction,
    assessments,
    assessments.id,
    purgedRows.map(row => row.id),
  );
  for (const exhibitorId of new Set(purgedRows.map(row => row.exhibitorId))) {
    await deleteCursor(transaction, buildAssessmentCursorKey(exhibitorId));
  }
}

export async function requeueTemporaryRejections(
  transaction: Transaction,
  exhibitorId: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: assessments.id })
    .from(assessments)
    .innerJoin(outbox, OUTBOX_JOIN_CONDITION)
    .where(
      and(
        eq(assessments.exhibitorId, exhibitorId),
        inArray(outbox.rejectionCode, TEMPORARY_ERROR_CODES),
      ),
    );
  await enqueueWrites(
    transaction,
    'assessment',
    rows.map(row => row.id),
  );
}

/** A restored server lacks these rows until the colleague's phone sends them. */
async function deleteMissingColleagueRows(
  transaction: Transaction,
  snapshotItems: Assessment[],
  { userId, exhibitorId }: DeltaOwner,
): Promise<void> {
  const serverIds = new Set(snapshotItems.map(item => item.id));
  const localRows = await transaction
    .select({ id: assessments.id, recruiterId: assessments.recruiterId })
    .from(assessments)
    .where(eq(assessments.exhibitorId, exhibitorId));
  const missingIds = localRows
    .filter(row => row.recruiterId !== userId && !serverIds.has(row.id))
    .map(row => row.id);
  await deleteRows(transaction, assessments, assessments.id, missingIds);
}

async function updateDeletedFlags(
  transaction: Transaction,
  ids: string[],
  deleted: boolean,
): Promise<void> {
  for (const idChunk of chunk(ids, ROWS_PER_STATEMENT)) {
    await transaction
      .update(assessments)
      .set({ deleted })
      .where(inArray(assessments.id, idChunk));
  }
}
