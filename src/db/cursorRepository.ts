import { eq } from 'drizzle-orm';

import { upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { cursors } from './schema';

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

export async function deleteCursor(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction.delete(cursors).where(eq(cursors.key, key));
}
