import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';

import { ROWS_PER_STATEMENT } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { assessmentDrafts, outbox, OUTBOX_KEY_COLUMNS } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxResource = OutboxEntry['resource'];

export type SyncState =
  | { status: 'synced' | 'pending' }
  | { status: 'rejected'; errorCode: string; message: string };

/** Selects the entry of one row. Also serves as a join condition. */
export function matchOutboxEntry(
  resource: OutboxResource,
  entityId: SQLiteColumn | string,
): SQL | undefined {
  return and(eq(outbox.resource, resource), eq(outbox.entityId, entityId));
}

export function getSyncState(entry: OutboxEntry | null): SyncState {
  if (entry === null) {
    return { status: 'synced' };
  }
  const { rejectionCode: errorCode, rejectionMessage: message } = entry;
  return errorCode === null || message === null
    ? { status: 'pending' }
    : { status: 'rejected', errorCode, message };
}

/** Queues rows for the next push. A rejected row becomes pending again. */
export async function enqueueWrites(
  transaction: Transaction,
  resource: OutboxResource,
  entityIds: string[],
): Promise<void> {
  for (const batch of chunk(entityIds, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(outbox)
      .values(batch.map(entityId => ({ resource, entityId, version: 1 })))
      .onConflictDoUpdate({
        target: [outbox.resource, outbox.entityId],
        set: {
          version: sql`${outbox.version} + 1`,
          rejectionCode: null,
          rejectionMessage: null,
        },
      });
  }
}

/** Queues every row of `resource` that meets `condition`. */
export async function enqueueTable(
  transaction: Transaction,
  resource: OutboxResource,
  condition?: SQL,
): Promise<void> {
  const keyColumn = OUTBOX_KEY_COLUMNS[resource];
  const rows = await transaction
    .select({ key: keyColumn })
    .from(keyColumn.table)
    .where(condition);
  await enqueueWrites(
    transaction,
    resource,
    rows.map(row => row.key),
  );
}

/** Returns pending and rejected entries. */
export function listEntries(
  reader: Reader,
  resource: OutboxResource,
): Promise<OutboxEntry[]> {
  return reader.select().from(outbox).where(eq(outbox.resource, resource));
}

/** Returns the ids of the rows that a pull must leave unchanged. */
export async function listQueuedIds(
  reader: Reader,
  resource: OutboxResource,
): Promise<Set<string>> {
  const entries = await listEntries(reader, resource);
  return new Set(entries.map(entry => entry.entityId));
}

export function listPendingEntries(
  reader: Reader,
  resource: OutboxResource,
): Promise<OutboxEntry[]> {
  return reader
    .select()
    .from(outbox)
    .where(and(eq(outbox.resource, resource), isNull(outbox.rejectionCode)));
}

export async function deleteEntries(
  transaction: Transaction,
  resource: OutboxResource,
  entityIds: string[],
): Promise<void> {
  for (const batch of chunk(entityIds, ROWS_PER_STATEMENT)) {
    await transaction
      .delete(outbox)
      .where(
        and(eq(outbox.resource, resource), inArray(outbox.entityId, batch)),
      );
  }
}

export async function rejectEntry(
  transaction: Transaction,
  resource: OutboxResource,
  entityId: string,
  rejection: Pick<OutboxEntry, 'rejectionCode' | 'rejectionMessage'>,
): Promise<void> {
  await transaction
    .update(outbox)
    .set(rejection)
    .where(matchOutboxEntry(resource, entityId));
}

/** Counts the work that exists only on this device. Reading a notification is none. */
export async function countUnsentItems(reader: Reader): Promise<number> {
  return (
    (await reader.$count(outbox, ne(outbox.resource, 'notificationRead'))) +
    (await reader.$count(assessmentDrafts))
  );
}
