import { putNote } from '../../api/notesApi';
import { fetchDelta } from '../../api/syncApi';
import type { BatchResult, Note } from '../../api/types';
import { getCursor, getEpoch } from '../../db/cursorRepository';
import {
  clearBaseRevisions,
  getNote,
  storeNotes,
  updatePushState,
} from '../../db/noteRepository';
import { MAX_REPLACED_TEXT_COUNT } from '../../db/replacedTexts';
import { declareUserRows } from '../engine/declareUserRows';
import { buildAcceptedResult } from '../engine/pushOutbox';
import type { SyncResource } from '../engine/syncResource';
import type { SyncContext } from '../syncContext';
import { isExhibitorUnknown } from './isExhibitorUnknown';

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
  const since = await getCursor(database.reader, 'notes');
  const { items } = await fetchDelta<Note>(apiClient, '/notes', since);
  const storedNote = items.find(item => item.exhibitorId === exhibitorId);
  await confirmPush(context, exhibitorId, unconfirmedText, storedNote);
}

async function sendNote(
  context: SyncContext,
  exhibitorId: string,
): Promise<BatchResult<Note>> {
  const { apiClient, database } = context;
  // Read first, so that it is never newer than the note's base revision.
  const epoch = await getEpoch(database.reader);
  await resolveUnconfirmedPush(context, exhibitorId);
  const note = await getNote(database.reader, exhibitorId);
  const { text, updatedAt, baseRevision, discardedTexts } = note;
  await database.runInTransaction(transaction =>
    updatePushState(transaction, exhibitorId, { unconfirmedText: text }),
  );
  const storedNote = await putNote(apiClient, exhibitorId, {
    text,
    updatedAt,
    baseRevision,
    epoch,
    discardedTexts,
    // A restored server, which has no base revision, may lack these texts.
    isTextUnchanged: note.isTextUnchanged && baseRevision !== null,
    replacedTexts:
      baseRevision === null
        ? note.replacedTexts.slice(-MAX_REPLACED_TEXT_COUNT)
        : [],
  });
  await confirmPush(context, exhibitorId, text, storedNote);
  return buildAcceptedResult(exhibitorId, storedNote);
}

const noteRows = declareUserRows<Note>({
  name: 'notes',
  resource: 'note',
  getItemId: note => note.exhibitorId,
  // The endpoint takes one note, and a rejection must not affect another.
  batchSize: 1,
  sendRows: (context, exhibitorIds) =>
    Promise.all(exhibitorIds.map(id => sendNote(context, id))),
  storeItems: storeNotes,
  shouldDiscard: async (result, reader) =>
    isExhibitorUnknown(result) &&
    (await getNote(reader, result.id)).text === '',
});

export const noteResource: SyncResource = {
  ...noteRows,
  async resend(context) {
    // A restored server reuses revision numbers.
    await context.database.runInTransaction(clearBaseRevisions);
    await noteRows.resend(context);
  },
};
