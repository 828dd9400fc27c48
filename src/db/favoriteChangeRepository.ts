import { and, eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array';

import { deleteRows, upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { booths, exhibitors, favoriteChanges, favorites } from './schema';

interface FavoriteLocation {
  exhibitorId: string;
  name: string;
  boothId: string | null;
  boothLabel: string | null;
}

export interface FavoriteChange {
  exhibitorId: string;
  name: string;
  previousBoothLabel: string | null;
  /** Null when the exhibitor has withdrawn. */
  current: FavoriteLocation | null;
}

async function indexFavoriteLocations(
  reader: Reader,
  fairId: string,
): Promise<Record<string, FavoriteLocation>> {
  const rows = await reader
    .select({
      exhibitorId: exhibitors.id,
      name: exhibitors.name,
      boothId: exhibitors.boothId,
      boothLabel: sql<string | null>`${booths.label}`,
    })
    .from(favorites)
    .innerJoin(exhibitors, eq(exhibitors.id, favorites.exhibitorId))
    .leftJoin(booths, eq(booths.id, exhibitors.boothId))
    .where(and(eq(favorites.isFavorite, true), eq(exhibitors.fairId, fairId)));
  return keyBy(rows, ({ exhibitorId }) => exhibitorId);
}

/** Runs `updateCatalog`, and records the favorites that it moves or removes. A first booth is no move. */
export async function trackFavoriteChanges(
  transaction: Transaction,
  fairId: string,
  updateCatalog: () => Promise<void>,
): Promise<void> {
  const previousLocations = await indexFavoriteLocations(transaction, fairId);
  const recordedChanges = await transaction
    .select()
    .from(favoriteChanges)
    .where(eq(favoriteChanges.fairId, fairId));
  await updateCatalog();
  const locations = await indexFavoriteLocations(transaction, fairId);

  // A recorded change takes precedence, so it keeps the last acknowledged booth.
  const candidates = keyBy(
    [
      ...Object.values(previousLocations).map(
        ({ exhibitorId, name, boothLabel }) => ({
          exhibitorId,
          fairId,
          name,
          previousBoothLabel: boothLabel,
        }),
      ),
      ...recordedChanges,
    ],
    ({ exhibitorId }) => exhibitorId,
  );
  const changes = Object.values(candidates).filter(
    ({ exhibitorId, previousBoothLabel }) => {
      const location = locations[exhibitorId];
      return (
        location === undefined ||
        (previousBoothLabel !== null &&
          previousBoothLabel !== location.boothLabel)
      );
    },
  );
  await dismissFavoriteChanges(
    transaction,
    recordedChanges.map(({ exhibitorId }) => exhibitorId),
  );
  await upsertRows(
    transaction,
    favoriteChanges,
    favoriteChanges.exhibitorId,
    changes,
  );
}

/** Omits the exhibitors that are no longer favorites. */
export async function listFavoriteChanges(
  reader: Reader,
  fairId: string,
): Promise<FavoriteChange[]> {
  const locations = await indexFavoriteLocations(reader, fairId);
  const rows = await reader
    .select({
      exhibitorId: favoriteChanges.exhibitorId,
      name: favoriteChanges.name,
      previousBoothLabel: favoriteChanges.previousBoothLabel,
    })
    .from(favoriteChanges)
    .innerJoin(
      favorites,
      eq(favorites.exhibitorId, favoriteChanges.exhibitorId),
    )
    .where(
      and(eq(favoriteChanges.fairId, fairId), eq(favorites.isFavorite, true)),
    )
    .orderBy(favoriteChanges.name);
  return rows.map(row => ({
    ...row,
    current: locations[row.exhibitorId] ?? null,
  }));
}

export function dismissFavoriteChanges(
  transaction: Transaction,
  exhibitorIds: string[],
): Promise<void> {
  return deleteRows(
    transaction,
    favoriteChanges,
    favoriteChanges.exhibitorId,
    exhibitorIds,
  );
}
