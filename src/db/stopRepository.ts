import { eq } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import { buildStops, findExhibitorStop, type Stop } from '../utils/visitStops';
import type { Reader, Transaction } from './database';
import { getFloorPlan, listFavoriteBoothGroups } from './floorPlanQueries';
import { exhibitors } from './schema';
import { updateVisit } from './visitRepository';

export async function listStops(
  reader: Reader,
  fairId: string,
): Promise<Stop[]> {
  return buildStops(
    await listFavoriteBoothGroups(reader, fairId),
    await getFloorPlan(reader, fairId),
  );
}

/** A visit records the number that its stop has now, so that later changes of the route leave it. */
export async function setVisited(
  transaction: Transaction,
  edit: { exhibitorId: string; isVisited: boolean },
  clock: ServerClock,
): Promise<void> {
  const [exhibitor] = await transaction
    .select({ fairId: exhibitors.fairId })
    .from(exhibitors)
    .where(eq(exhibitors.id, edit.exhibitorId));
  const stops =
    exhibitor && edit.isVisited
      ? await listStops(transaction, exhibitor.fairId)
      : [];
  const stopNumber =
    findExhibitorStop(stops, edit.exhibitorId)?.stopNumber ?? 0;
  await updateVisit(transaction, { ...edit, stopNumber }, clock);
}
