import { and, eq, is, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { EPOCH_KEY } from './cursorRepository';
import type { Transaction } from './database';
import type { OutboxResource } from './outboxRepository';
import * as schema from './schema';

const { account, assessmentDrafts, assessments, cursors, outbox } = schema;

const KEPT_TABLES: SQLiteTable[] = [account, assessmentDrafts, outbox];

function excludeQueuedRows(
  transaction: Transaction,
  table: SQLiteTable,
): SQL[] {
  return Object.entries(schema.OUTBOX_KEY_COLUMNS)
    .filter(([, keyColumn]) => keyColumn.table === table)
    .map(([resource, keyColumn]) =>
      notInArray(
        keyColumn,
        transaction
          .select({ id: outbox.entityId })
          .from(outbox)
          .where(eq(outbox.resource, resource as OutboxResource)),
      ),
    );
}

/** Deletes every row that the server has too, so that only the unsent work stays. */
export async function deleteSyncedRows(
  transaction: Transaction,
): Promise<void> {
  const draftIds = transaction
    .select({ id: assessmentDrafts.id })
    .from(assessmentDrafts);
  const otherConditions = new Map<SQLiteTable, SQL>([
    [assessments, notInArray(assessments.id, draftIds)],
    [cursors, ne(cursors.key, EPOCH_KEY)],
  ]);
  // SQLite otherwise leaves the deleted text in the file's free pages.
  await transaction.run(sql`pragma secure_delete = on`);
  for (const table of Object.values(schema)) {
    if (is(table, SQLiteTable) && !KEPT_TABLES.includes(table)) {
      await transaction
        .delete(table)
        .where(
          and(
            ...excludeQueuedRows(transaction, table),
            otherConditions.get(table),
          ),
        );
    }
  }
}
