import { inArray } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import type { Visit } from '../api/types';
import { upsertRows } from './bulkWrites';
import { getExhibitorSummary } from './catalogRepository';
import type { Reader, Transaction } from './database';
import { createEditTimestamps, pickTimestampedFields } from './fieldTimestamps';
import { enqueueWrites } from './outboxRepository';
import { visits } from './schema';

interface VisitEdit {
  exhibitorId: string;
  isVisited?: boolean;
  isFollowedUp?: boolean;
  isTopChoice?: boolean;
  stopNumber?: number;
}

const UNVISITED = {
  isVisited: false,
  isFollowedUp: false,
  isTopChoice: false,
  stopNumber: 0,
  fieldUpdatedAt: {},
};

export function listVisits(
  reader: Reader,
  exhibitorIds: string[],
): Promise<Visit[]> {
  return reader
    .select()
    .from(visits)
    .where(inArray(visits.exhibitorId, exhibitorIds));
}

export async function storeVisits(
  transaction: Transaction,
  items: Visit[],
): Promise<void> {
  await upsertRows(transaction, visits, visits.exhibitorId, items);
}

export async function updateVisit(
  transaction: Transaction,
  { exhibitorId, ...flags }: VisitEdit,
  clock: ServerClock,
): Promise<void> {
  const [previous] = await listVisits(transaction, [exhibitorId]);
  const visit = previous ?? UNVISITED;
  const timestamps = createEditTimestamps(
    visit,
    visit.fieldUpdatedAt,
    flags,
    clock,
  );
  if (Object.keys(timestamps).length === 0) {
    return;
  }
  await storeVisits(transaction, [
    {
      ...visit,
      ...pickTimestampedFields(flags, timestamps),
      exhibitorId,
      updatedAt: clock.createTimestamp(previous?.updatedAt),
      fieldUpdatedAt: { ...visit.fieldUpdatedAt, ...timestamps },
      exhibitor: await getExhibitorSummary(transaction, exhibitorId),
    },
  ]);
  await enqueueWrites(transaction, 'visit', [exhibitorId]);
}
