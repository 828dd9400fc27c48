import type { Fair } from '../api/types';
import { upsertRows } from './bulkWrites';
import { getCursor, setCursor } from './cursorRepository';
import type { Reader, Transaction } from './database';
import { fairs } from './schema';

/** The list has no delta, so this cursor only records that it has been stored. */
const CURSOR_KEY = 'fairs';

/** A fair that is no longer published keeps its row, for the notes that name it. */
export async function storePublishedFairs(
  transaction: Transaction,
  publishedFairs: Fair[],
): Promise<void> {
  await transaction.update(fairs).set({ listing: null });
  const rows = publishedFairs.map(fair => ({ ...fair, listing: fair }));
  await upsertRows(transaction, fairs, fairs.id, rows);
  await setCursor(transaction, CURSOR_KEY, '');
}

/** Returns the published fairs by start time, or null before their first download. */
export async function findPublishedFairs(
  reader: Reader,
): Promise<Fair[] | null> {
  if ((await getCursor(reader, CURSOR_KEY)) === undefined) {
    return null;
  }
  const rows = await reader
    .select()
    .from(fairs)
    .orderBy(fairs.startsAt, fairs.name);
  return rows.flatMap(row => row.listing ?? []);
}
