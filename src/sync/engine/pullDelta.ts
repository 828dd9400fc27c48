import type { Delta } from '../../api/types';
import { getCursor, getEpoch, setCursor } from '../../db/cursorRepository';
import type { Database, Transaction } from '../../db/database';
import { parseCursor } from './parseCursor';

interface DeltaSource<TDelta> {
  cursorKey: string;
  fetchDelta(since: string | undefined): Promise<TDelta>;
  applyDelta(transaction: Transaction, delta: TDelta): Promise<void>;
}

/** Fetches the changes since the stored cursor and commits both together. */
export async function pullDelta<TDelta extends Delta<unknown>>(
  database: Database,
  source: DeltaSource<TDelta>,
): Promise<void> {
  const since = await getCursor(database.reader, source.cursorKey);
  const delta = await source.fetchDelta(since);
  await database.runInTransaction(async transaction => {
    // A restored server's rows must not replace newer ones before `adoptEpoch`
    // has queued those.
    const epoch = await getEpoch(transaction);
    if (parseCursor(delta.cursor).epoch !== epoch) {
      throw new Error(`Cursor ${delta.cursor} is not of epoch ${epoch}.`);
    }
    await source.applyDelta(transaction, delta);
    await setCursor(transaction, source.cursorKey, delta.cursor);
  });
}
