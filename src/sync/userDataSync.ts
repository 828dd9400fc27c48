import { fetchFavoriteDelta, putFavorites } from '../api/favoritesApi';
import { fetchNoteDelta, putNote } from '../api/notesApi';
import type { BatchResult, Note } from '../api/types';
import { fetchVisitDelta, putVisits } from '../api/visitsApi';
import { getCursor } from '../db/cursorRepository';
import { listFavorites, storeFavorites } from '../db/favoriteRepository';
import { findNote, setBaseRevision, storeNotes } from '../db/noteRepository';
import {
  applyUserDataDelta,
  enqueueDivergedRows,
} from '../db/userDataRepository';
import { listVisits, storeVisits } from '../db/visitRepository';
import { pullDelta } from './pullDelta';
import { buildAcceptedResult, pushOutbox } from './pushOutbox';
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

async function sendNote(
  { apiClient, database }: SyncContext,
  exhibitorId: string,
): Promise<BatchResult<Note>> {
  const note = await findNote(database.reader, exhibitorId);
  if (note === null) {
    throw new Error(`The outbox entry of note ${exhibitorId} has no row.`);
  }
  const { text, updatedAt, baseRevision } = note;
  const storedNote = await putNote(apiClient, exhibitorId, {
    text,
    updatedAt,
    baseRevision,
  });
  if (storedNote.text === text) {
    // An edit made during the request derives from this revision. With the old
    // one, the server would report a conflict with the device's own text.
    await database.runInTransaction(transaction =>
      setBaseRevision(transaction, exhibitorId, storedNote.revision),
    );
  }
  return buildAcceptedResult(exhibitorId, storedNote);
}

export const noteSync: SyncResource = {
  push: context =>
    pushOutbox(context.database, {
      resource: 'note',
      // The endpoint takes one note, and a rejection must not affect another.
      batchSize: 1,
      sendRows: exhibitorIds =>
        Promise.all(exhibitorIds.map(id => sendNote(context, id))),
      storeItems: storeNotes,
    }),

  pull: ({ apiClient, database }) =>
    pullDelta(database, {
      cursorKey: 'notes',
      fetchDelta: since => fetchNoteDelta(apiClient, since),
      async applyDelta(transaction, delta) {
        // A restored server reuses revision numbers, so the stored ones are void.
        for (const id of await enqueueDivergedRows(
          transaction,
          'note',
          delta,
        )) {
          await setBaseRevision(transaction, id, null);
        }
        await applyUserDataDelta(transaction, 'note', delta, storeNotes);
      },
    }),
};
