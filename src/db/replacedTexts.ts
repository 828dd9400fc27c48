import { eq } from 'drizzle-orm';
import { difference, union } from 'es-toolkit/array';

import type { Transaction } from './database';
import { getNote } from './noteRepository';
import { enqueueWrites } from './outboxRepository';
import { notes } from './schema';

/** The server's limit per note. */
export const MAX_REPLACED_TEXT_COUNT = 20;

/** The replaced texts that `text` does not already contain, newest first. */
export function listRestorableTexts(
  text: string,
  replacedTexts: string[],
): string[] {
  return replacedTexts
    .slice(-MAX_REPLACED_TEXT_COUNT)
    .filter(replaced => !text.includes(replaced))
    .reverse();
}

/** Removes `texts` from a note's replaced texts, here and then on the server. */
export async function discardReplacedTexts(
  transaction: Transaction,
  { exhibitorId, texts }: { exhibitorId: string; texts: string[] },
): Promise<void> {
  const note = await getNote(transaction, exhibitorId);
  await transaction
    .update(notes)
    .set({
      replacedTexts: difference(
        note.replacedTexts.slice(-MAX_REPLACED_TEXT_COUNT),
        texts,
      ),
      discardedTexts: union(note.discardedTexts, texts),
      isTextUnchanged:
        note.isTextUnchanged || note.syncState.status === 'synced',
    })
    .where(eq(notes.exhibitorId, exhibitorId));
  await enqueueWrites(transaction, 'note', [exhibitorId]);
}
