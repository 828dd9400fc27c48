import { and, eq } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import { buildStops, findExhibitorStop, type Stop } from '../utils/visitStops';
import type { Reader, Transaction } from './database';
import { type FavoriteEdit, setFavorite } from './favoriteRepository';
import { getFloorPlan, listFavoriteBoothGroups } from './floorPlanQueries';
import { exhibitors, favorites, visits } from './schema';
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

/**
 * Records the current number of each visited stop that has none, because it was
 * starred after its visit or visited with a version that stored no numbers.
 */
async function recordMissingStopNumbers(
  transaction: Transaction,
  clock: ServerClock,
): Promise<void> {
  const unnumberedVisits = await transaction
    .select({ exhibitorId: visits.exhibitorId })
    .from(visits)
    .innerJoin(favorites, eq(favorites.exhibitorId, visits.exhibitorId))
    .innerJoin(exhibitors, eq(exhibitors.id, visits.exhibitorId))
    .where(
      and(
        eq(visits.isVisited, true),
        eq(visits.stopNumber, 0),
        eq(favorites.isFavorite, true),
      ),
    );
  for (const { exhibitorId } of unnumberedVisits) {
    await setVisited(transaction, { exhibitorId, isVisited: true }, clock);
  }
}

/** Changes a favorite and leaves the numbers of the visited stops as they are. */
export async function setRouteFavorite(
  transaction: Transaction,
  edit: FavoriteEdit,
  clock: ServerClock,
): Promise<void> {
  await recordMissingStopNumbers(transaction, clock);
  await setFavorite(transaction, edit, clock);
}

/** Changes a top choice and leaves the numbers of the visited stops as they are. */
export async function setRouteTopChoice(
  transaction: Transaction,
  edit: { exhibitorId: string; isTopChoice: boolean },
  clock: ServerClock,
): Promise<void> {
  await recordMissingStopNumbers(transaction, clock);
  await updateVisit(transaction, edit, clock);
}
