import { eq } from 'drizzle-orm';

import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { cursors, revisions } from './schema';

export const EPOCH_KEY = 'epoch';

export async function getCursor(
  reader: Reader,
  key: string,
): Promise<string | undefined> {
  const row = await reader
    .select()
    .from(cursors)
    .where(eq(cursors.key, key))
    .get();
  return row?.value;
}

export async function setCursor(
  transaction: Transaction,
  key: string,
  value: string,
): Promise<void> {
  await upsertRows(transaction, cursors, cursors.key, [{ key, value }]);
}

/** Makes the next sync pull a snapshot for `key`, whether or not it has changed. */
export async function deleteCursor(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction.delete(cursors).where(eq(cursors.key, key));
  await transaction.delete(revisions).where(eq(revisions.key, key));
}

/** Returns the server's epoch at the last poll. */
export function getEpoch(reader: Reader): Promise<string | undefined> {
  return getCursor(reader, EPOCH_KEY);
}

export function setEpoch(
  transaction: Transaction,
  epoch: string,
): Promise<void> {
  return setCursor(transaction, EPOCH_KEY, epoch);
}

export async function listRevisions(
  reader: Reader,
  resource: string,
): Promise<Map<string, string>> {
  const rows = await reader
    .select()
    .from(revisions)
    .where(eq(revisions.resource, resource));
  return new Map(rows.map(row => [row.key, row.value]));
}

export async function storeRevisions(
  transaction: Transaction,
  resource: string,
  values: { key: string; value: string }[],
): Promise<void> {
  const rows = values.map(({ key, value }) => ({ resource, key, value }));
  await upsertRows(
    transaction,
    revisions,
    [revisions.resource, revisions.key],
    rows,
  );
}
