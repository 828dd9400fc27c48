import { inArray } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import type { FavoriteWrite } from '../api/types';
import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { enqueueWrites } from './outboxRepository';
import { favorites } from './schema';

export type FavoriteEdit = Pick<FavoriteWrite, 'exhibitorId' | 'isFavorite'>;

export function listFavorites(
  reader: Reader,
  exhibitorIds: string[],
): Promise<FavoriteWrite[]> {
  return reader
    .select()
    .from(favorites)
    .where(inArray(favorites.exhibitorId, exhibitorIds));
}

export async function storeFavorites(
  transaction: Transaction,
  items: FavoriteWrite[],
): Promise<void> {
  await upsertRows(transaction, favorites, favorites.exhibitorId, items);
}

export async function setFavorite(
  transaction: Transaction,
  edit: FavoriteEdit,
  clock: ServerClock,
): Promise<void> {
  const [previous] = await listFavorites(transaction, [edit.exhibitorId]);
  const updatedAt = clock.createTimestamp(previous?.updatedAt);
  await storeFavorites(transaction, [{ ...edit, updatedAt }]);
  await enqueueWrites(transaction, 'favorite', [edit.exhibitorId]);
}
