import { desc, eq } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { assessmentDrafts } from './schema';

/** Unsaved editor content. Its `id` is that of the assessment it becomes or edits. */
export type AssessmentDraft = typeof assessmentDrafts.$inferSelect;

export function listDrafts(
  reader: Reader,
  fairId: string,
): Promise<AssessmentDraft[]> {
  return reader
    .select()
    .from(assessmentDrafts)
    .where(eq(assessmentDrafts.fairId, fairId))
    .orderBy(desc(assessmentDrafts.updatedAt));
}

export async function findDraft(
  reader: Reader,
  id: string,
): Promise<AssessmentDraft | null> {
  const draft = await reader
    .select()
    .from(assessmentDrafts)
    .where(eq(assessmentDrafts.id, id))
    .get();
  return draft ?? null;
}

export async function saveDraft(
  transaction: Transaction,
  draft: Omit<AssessmentDraft, 'updatedAt'>,
  clock: ServerClock,
): Promise<void> {
  await upsertRows(transaction, assessmentDrafts, assessmentDrafts.id, [
    { ...draft, updatedAt: clock.createTimestamp() },
  ]);
}

export async function deleteDraft(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.delete(assessmentDrafts).where(eq(assessmentDrafts.id, id));
}
