import { fetchFavoriteDelta, putFavorites } from '../api/favoritesApi';
import type { BatchResult } from '../api/types';
import { fetchVisitDelta, putVisits } from '../api/visitsApi';
import { getCursor } from '../db/cursorRepository';
import { listFavorites, storeFavorites } from '../db/favoriteRepository';
import {
  applyUserDataDelta,
  enqueueDivergedRows,
} from '../db/userDataRepository';
import { listVisits, storeVisits } from '../db/visitRepository';
import { pullDelta } from './pullDelta';
import { pushOutbox } from './pushOutbox';
import type { SyncContext, SyncResource } from './syncResource';

const FAVORITES_CURSOR_KEY = 'favorites';

/** A stored cursor gets a snapshot only if the server's epoch has changed. */
export async function hasEpochChanged({
  apiClient,
  database,
}: SyncContext): Promise<boolean> {
  const since = await getCursor(database.reader, FAVORITES_CURSOR_KEY);
  return (
    since !== undefined &&
    (await fetchFavoriteDelta(apiClient, since)).isSnapshot
  );
}

/** Only a restore from an older backup causes this: withdrawn exhibitors stay known. */
export function isExhibitorUnknown(result: BatchResult<unknown>): boolean {
  return result.errorCode === 'exhibitor_not_found';
}

export const favoriteSync: SyncResource = {
  push: ({ apiClient, database }) =>
    pushOutbox(database, {
      resource: 'favorite',
      sendRows: async exhibitorIds =>
        putFavorites(
          apiClient,
          await listFavorites(database.reader, exhibitorIds),
        ),
      storeItems: storeFavorites,
      shouldDiscard: isExhibitorUnknown,
    }),

  pull: ({ apiClient, database }) =>
    pullDelta(database, {
      cursorKey: FAVORITES_CURSOR_KEY,
      fetchDelta: since => fetchFavoriteDelta(apiClient, since),
      async applyDelta(transaction, delta) {
        await enqueueDivergedRows(transaction, 'favorite', delta);
        await applyUserDataDelta(
          transaction,
          'favorite',
          delta,
          storeFavorites,
        );
      },
    }),
};

export const visitSync: SyncResource = {
  push: ({ apiClient, database }) =>
    pushOutbox(database, {
      resource: 'visit',
      async sendRows(exhibitorIds) {
        const rows = await listVisits(database.reader, exhibitorIds);
        return putVisits(
          apiClient,
          rows.map(({ exhibitorId, isVisited, isFollowedUp, updatedAt }) => ({
            exhibitorId,
            isVisited,
            isFollowedUp,
            updatedAt,
          })),
        );
      },
      storeItems: storeVisits,
      shouldDiscard: isExhibitorUnknown,
    }),

  pull: ({ apiClient, database }) =>
    pullDelta(database, {
      cursorKey: 'visits',
      fetchDelta: since => fetchVisitDelta(apiClient, since),
      async applyDelta(transaction, delta) {
        await enqueueDivergedRows(transaction, 'visit', delta);
        await applyUserDataDelta(transaction, 'visit', delta, storeVisits);
      },
    }),
};
