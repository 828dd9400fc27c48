import { inArray } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import type { Visit } from '../api/types';
import { upsertRows } from './bulkWrites';
import { getExhibitorSummary } from './catalogRepository';
import type { Reader, Transaction } from './database';
import { enqueueWrites } from './outboxRepository';
import { visits } from './schema';

export interface VisitEdit {
  exhibitorId: string;
  isVisited?: boolean;
  isFollowedUp?: boolean;
}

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
  { exhibitorId, isVisited, isFollowedUp }: VisitEdit,
  clock: ServerClock,
): Promise<void> {
  const [previous] = await listVisits(transaction, [exhibitorId]);
  await storeVisits(transaction, [
    {
      exhibitorId,
      isVisited: isVisited ?? previous?.isVisited ?? false,
      isFollowedUp: isFollowedUp ?? previous?.isFollowedUp ?? false,
      updatedAt: clock.createTimestamp(previous?.updatedAt),
      exhibitor: await getExhibitorSummary(transaction, exhibitorId),
    },
  ]);
  await enqueueWrites(transaction, 'visit', [exhibitorId]);
}
