import { fetchNoteDelta, putNote } from '../api/notesApi';
import type { BatchResult, Note } from '../api/types';
import { getCursor } from '../db/cursorRepository';
import { getNote, storeNotes, updatePushState } from '../db/noteRepository';
import {
  applyUserDataDelta,
  enqueueDivergedRows,
} from '../db/userDataRepository';
import { pullDelta } from './pullDelta';
import { buildAcceptedResult, pushOutbox } from './pushOutbox';
import type { SyncContext, SyncResource } from './syncResource';
import { isExhibitorUnknown } from './userDataSync';

const NOTES_CURSOR_KEY = 'notes';

/**
 * If the server stores `sentText`, later edits derive from that revision. With
 * the previous one, it would report a conflict with the device's own text.
 */
function confirmPush(
  { database }: SyncContext,
  exhibitorId: string,
  sentText: string,
  storedNote: Note | undefined,
): Promise<void> {
  return database.runInTransaction(transaction =>
    updatePushState(transaction, exhibitorId, {
      unconfirmedText: null,
      ...(storedNote?.text === sentText && {
        baseRevision: storedNote.revision,
      }),
    }),
  );
}

/** Asks for the outcome of a push whose response was lost, if an edit followed it. */
async function resolveUnconfirmedPush(
  context: SyncContext,
  exhibitorId: string,
): Promise<void> {
  const { apiClient, database } = context;
  const { text, unconfirmedText } = await getNote(database.reader, exhibitorId);
  if (unconfirmedText === null || unconfirmedText === text) {
    return;
  }
  const since = await getCursor(database.reader, NOTES_CURSOR_KEY);
  const { items } = await fetchNoteDelta(apiClient, since);
  const storedNote = items.find(item => item.exhibitorId === exhibitorId);
  await confirmPush(context, exhibitorId, unconfirmedText, storedNote);
}

async function sendNote(
  context: SyncContext,
  exhibitorId: string,
): Promise<BatchResult<Note>> {
  const { apiClient, database } = context;
  await resolveUnconfirmedPush(context, exhibitorId);
  const { text, updatedAt, baseRevision } = await getNote(
    database.reader,
    exhibitorId,
  );
  await database.runInTransaction(transaction =>
    updatePushState(transaction, exhibitorId, { unconfirmedText: text }),
  );
  const storedNote = await putNote(apiClient, exhibitorId, {
    text,
    updatedAt,
    baseRevision,
  });
  await confirmPush(context, exhibitorId, text, storedNote);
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
      shouldDiscard: async (result, reader) =>
        isExhibitorUnknown(result) &&
        (await getNote(reader, result.id)).text === '',
    }),

  pull: ({ apiClient, database }) =>
    pullDelta(database, {
      cursorKey: NOTES_CURSOR_KEY,
      fetchDelta: since => fetchNoteDelta(apiClient, since),
      async applyDelta(transaction, delta) {
        const queuedIds = await enqueueDivergedRows(transaction, 'note', delta);
        // A snapshot after the first pull comes from a restored server, which
        // reuses revision numbers.
        if ((await getCursor(transaction, NOTES_CURSOR_KEY)) !== undefined) {
          for (const id of queuedIds) {
            await updatePushState(transaction, id, { baseRevision: null });
          }
        }
        await applyUserDataDelta(transaction, 'note', delta, storeNotes);
      },
    }),
};
