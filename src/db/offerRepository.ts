import { and, eq } from 'drizzle-orm';

import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { candidateSchedules, offerDefaults } from './schema';

export type CandidateSchedule = typeof candidateSchedules.$inferSelect;
export type OfferDefaults = typeof offerDefaults.$inferSelect;

/** Replaces what the same source reported earlier. */
export function saveCandidateSchedule(
  transaction: Transaction,
  schedule: CandidateSchedule,
): Promise<void> {
  const { fairId, seekerCode, source } = candidateSchedules;
  return upsertRows(
    transaction,
    candidateSchedules,
    [fairId, seekerCode, source],
    [schedule],
  );
}

export function listCandidateSchedules(
  reader: Reader,
  fairId: string,
  seekerCode: string,
): Promise<CandidateSchedule[]> {
  return reader
    .select()
    .from(candidateSchedules)
    .where(
      and(
        eq(candidateSchedules.fairId, fairId),
        eq(candidateSchedules.seekerCode, seekerCode),
      ),
    );
}

export function saveOfferDefaults(
  transaction: Transaction,
  defaults: OfferDefaults,
): Promise<void> {
  return upsertRows(transaction, offerDefaults, offerDefaults.exhibitorId, [
    defaults,
  ]);
}

export async function findOfferDefaults(
  reader: Reader,
  exhibitorId: string,
): Promise<OfferDefaults | null> {
  const row = await reader
    .select()
    .from(offerDefaults)
    .where(eq(offerDefaults.exhibitorId, exhibitorId))
    .get();
  return row ?? null;
}
