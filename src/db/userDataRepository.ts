import type { Delta } from '../api/types';
import { deleteRows } from './bulkWrites';
import type { Transaction } from './database';
import { enqueueWrites, listQueuedIds } from './outboxRepository';
import { favorites, notes, visits } from './schema';

const USER_DATA_TABLES = { favorite: favorites, note: notes, visit: visits };

type UserDataResource = keyof typeof USER_DATA_TABLES;

interface UserDataItem {
  exhibitorId: string;
  updatedAt: string;
}

/**
 * If `delta` is a snapshot, queues the local rows that it lacks or has in
 * another version, and returns their ids. After the server has been restored
 * from a backup, they may be the only copy.
 */
export async function enqueueDivergedRows(
  transaction: Transaction,
  resource: UserDataResource,
  delta: Delta<UserDataItem>,
): Promise<string[]> {
  if (!delta.isSnapshot) {
    return [];
  }
  const table = USER_DATA_TABLES[resource];
  const serverTimes = new Map(
    delta.items.map(item => [item.exhibitorId, Date.parse(item.updatedAt)]),
  );
  const localRows = await transaction
    .select({ exhibitorId: table.exhibitorId, updatedAt: table.updatedAt })
    .from(table);
  const divergedIds = localRows
    .filter(
      row => serverTimes.get(row.exhibitorId) !== Date.parse(row.updatedAt),
    )
    .map(row => row.exhibitorId);
  await enqueueWrites(transaction, resource, divergedIds);
  return divergedIds;
}

/** Applies `delta` to every row that has no outbox entry. */
export async function applyUserDataDelta<TItem extends UserDataItem>(
  transaction: Transaction,
  resource: UserDataResource,
  delta: Delta<TItem>,
  storeItems: (transaction: Transaction, items: TItem[]) => Promise<void>,
): Promise<void> {
  const table = USER_DATA_TABLES[resource];
  const queuedIds = await listQueuedIds(transaction, resource);
  const deletedIds = delta.deletedIds.filter(id => !queuedIds.has(id));
  await deleteRows(transaction, table, table.exhibitorId, deletedIds);
  await storeItems(
    transaction,
    delta.items.filter(item => !queuedIds.has(item.exhibitorId)),
  );
}
