import { eq } from 'drizzle-orm';

import type { ServerClock } from '../api/ServerClock';
import type { Note } from '../api/types';
import { upsertRows } from './bulkWrites';
import { getExhibitorSummary } from './catalogRepository';
import type { Reader, Transaction } from './database';
import {
  enqueueWrites,
  getSyncState,
  matchOutboxEntry,
  type SyncState,
} from './outboxRepository';
import { notes, outbox } from './schema';

export type LocalNote = typeof notes.$inferSelect & { syncState: SyncState };

export interface NoteEdit {
  exhibitorId: string;
  text: string;
  /** The text that the editor last loaded or saved; empty for a new note. */
  baseText: string;
}

export async function findNote(
  reader: Reader,
  exhibitorId: string,
): Promise<LocalNote | null> {
  const row = await reader
    .select({ note: notes, entry: outbox })
    .from(notes)
    .leftJoin(outbox, matchOutboxEntry('note', notes.exhibitorId))
    .where(eq(notes.exhibitorId, exhibitorId))
    .get();
  return row ? { ...row.note, syncState: getSyncState(row.entry) } : null;
}

/** For a note that has an outbox entry, and therefore a row. */
export async function getNote(
  reader: Reader,
  exhibitorId: string,
): Promise<LocalNote> {
  const note = await findNote(reader, exhibitorId);
  if (note === null) {
    throw new Error(`Exhibitor ${exhibitorId} has no note.`);
  }
  return note;
}

export async function storeNotes(
  transaction: Transaction,
  items: Note[],
): Promise<void> {
  const rows = items.map(note => ({ ...note, baseRevision: note.revision }));
  await upsertRows(transaction, notes, notes.exhibitorId, rows);
}

export async function updatePushState(
  transaction: Transaction,
  exhibitorId: string,
  state: Partial<Pick<LocalNote, 'baseRevision' | 'unconfirmedText'>>,
): Promise<void> {
  await transaction
    .update(notes)
    .set(state)
    .where(eq(notes.exhibitorId, exhibitorId));
}

export async function clearBaseRevisions(
  transaction: Transaction,
): Promise<void> {
  await transaction.update(notes).set({ baseRevision: null });
}

export async function saveNote(
  transaction: Transaction,
  { exhibitorId, text, baseText }: NoteEdit,
  clock: ServerClock,
): Promise<void> {
  const previous = await findNote(transaction, exhibitorId);
  // If a sync replaced the row after the editor loaded it, the edit does not
  // derive from the row's revision, and the server must keep both texts.
  const baseRevision =
    previous?.text === baseText ? previous.baseRevision : null;
  await upsertRows(transaction, notes, notes.exhibitorId, [
    {
      exhibitorId,
      text,
      baseRevision,
      unconfirmedText: previous?.unconfirmedText,
      updatedAt: clock.createTimestamp(previous?.updatedAt),
      replacedTexts: previous?.replacedTexts ?? [],
      discardedTexts: previous?.discardedTexts,
      exhibitor: await getExhibitorSummary(transaction, exhibitorId),
    },
  ]);
  await enqueueWrites(transaction, 'note', [exhibitorId]);
}
