import { and, eq, inArray, notInArray, or } from 'drizzle-orm';

import type { InterviewDelta } from '../api/interviewsApi';
import type { Interview } from '../api/types';
import { deleteRows, upsertRows } from './bulkWrites';
import { deleteCursor, getCursor } from './cursorRepository';
import type { Reader, Transaction } from './database';
import { recordInterviewChanges } from './interviewChangeRepository';
import { enqueueWrites, matchOutboxEntry } from './outboxRepository';
import { interviewEdits, interviewers, interviews, outbox } from './schema';

/** The `scopeId` of a seeker's own interviews. A booth's have their exhibitor's id. */
export const SEEKER_SCOPE_ID = '';

/** After a restore, an answer can arrive before its offer. */
export const TEMPORARY_REJECTION_CODES = [
  'interview_not_found',
  'rate_limit_exceeded',
];

export type InterviewEditRow = typeof interviewEdits.$inferSelect;

export function buildInterviewCursorKey(scopeId: string): string {
  return scopeId === SEEKER_SCOPE_ID ? 'interviews' : `interviews:${scopeId}`;
}

export function listInterviewEdits(
  reader: Reader,
  ids: string[],
): Promise<InterviewEditRow[]> {
  return reader
    .select()
    .from(interviewEdits)
    .where(inArray(interviewEdits.id, ids));
}

/** Returns those of `ids` that the server has confirmed. */
export async function listConfirmedIds(
  reader: Reader,
  ids: string[],
): Promise<Set<string>> {
  const rows = await reader
    .select({ id: interviews.id })
    .from(interviews)
    .where(inArray(interviews.id, ids));
  return new Set(rows.map(({ id }) => id));
}

function storeInterviews(
  transaction: Transaction,
  scopeId: string,
  items: Interview[],
): Promise<void> {
  const rows = items.map(content => ({ id: content.id, scopeId, content }));
  return upsertRows(transaction, interviews, interviews.id, rows);
}

/** Replaces accepted edits with the interviews as the server stored them. */
export async function confirmInterviewEdits(
  transaction: Transaction,
  items: Interview[],
): Promise<void> {
  const ids = items.map(({ id }) => id);
  for (const { id, scopeId } of await listInterviewEdits(transaction, ids)) {
    const editedItems = items.filter(item => item.id === id);
    if (scopeId === SEEKER_SCOPE_ID) {
      await recordInterviewChanges(transaction, editedItems, Date.now());
    }
    await storeInterviews(transaction, scopeId, editedItems);
  }
  await deleteRows(transaction, interviewEdits, interviewEdits.id, ids);
}

/** Unsent and rejected edits stay, so the server's copy is always current beside them. */
export async function applyInterviewDelta(
  transaction: Transaction,
  scopeId: string,
  delta: InterviewDelta,
): Promise<void> {
  if (scopeId === SEEKER_SCOPE_ID) {
    const cursor = await getCursor(
      transaction,
      buildInterviewCursorKey(scopeId),
    );
    const receivedAt = cursor === undefined ? null : Date.now();
    await recordInterviewChanges(transaction, delta.items, receivedAt);
  }
  if (delta.isSnapshot) {
    await transaction.delete(interviews).where(eq(interviews.scopeId, scopeId));
  }
  await storeInterviews(transaction, scopeId, delta.items);
  if (scopeId !== SEEKER_SCOPE_ID) {
    await upsertRows(transaction, interviewers, interviewers.exhibitorId, [
      { exhibitorId: scopeId, members: delta.interviewers },
    ]);
  }
}

/** Queues every stored interview that has no edit. A seeker cannot send a cancellation back. */
export async function enqueueStoredInterviews(
  transaction: Transaction,
): Promise<void> {
  const editedIds = transaction
    .select({ id: interviewEdits.id })
    .from(interviewEdits);
  const rows = await transaction
    .select()
    .from(interviews)
    .where(notInArray(interviews.id, editedIds));
  const edits = rows.filter(
    ({ scopeId, content }) =>
      scopeId !== SEEKER_SCOPE_ID ||
      content.isPrivate ||
      content.status !== 'canceled',
  );
  await upsertRows(transaction, interviewEdits, interviewEdits.id, edits);
  await enqueueWrites(
    transaction,
    'interview',
    edits.map(({ id }) => id),
  );
}

export async function requeueTemporaryInterviewRejections(
  transaction: Transaction,
  memberExhibitorIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ id: interviewEdits.id })
    .from(interviewEdits)
    .innerJoin(outbox, matchOutboxEntry('interview', interviewEdits.id))
    .where(
      or(
        inArray(outbox.rejectionCode, TEMPORARY_REJECTION_CODES),
        and(
          eq(outbox.rejectionCode, 'membership_required'),
          inArray(interviewEdits.scopeId, memberExhibitorIds),
        ),
      ),
    );
  await enqueueWrites(
    transaction,
    'interview',
    rows.map(({ id }) => id),
  );
}

/** Deletes what the user could see only through a membership that has ended. */
export async function purgeFormerBoothInterviews(
  transaction: Transaction,
  memberExhibitorIds: string[],
): Promise<void> {
  const formerBooths = await transaction
    .select()
    .from(interviewers)
    .where(notInArray(interviewers.exhibitorId, memberExhibitorIds));
  for (const { exhibitorId } of formerBooths) {
    await transaction
      .delete(interviews)
      .where(eq(interviews.scopeId, exhibitorId));
    await transaction
      .delete(interviewers)
      .where(eq(interviewers.exhibitorId, exhibitorId));
    await deleteCursor(transaction, buildInterviewCursorKey(exhibitorId));
  }
}
