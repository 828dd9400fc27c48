import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type {
  SQLiteColumn,
  SQLiteInsertValue,
  SQLiteTable,
  SQLiteUpdateSetSource,
} from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';

import type { Transaction } from './database';

/** Keeps the widest table well below SQLite's 32,766 bound parameters. */
export const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, replacing every column of a row whose key exists. */
export async function upsertRows<TTable extends SQLiteTable>(
  transaction: Transaction,
  table: TTable,
  keyColumn: SQLiteColumn | SQLiteColumn[],
  rows: SQLiteInsertValue<TTable>[],
): Promise<void> {
  const insertedValues = Object.fromEntries(
    Object.keys(getTableColumns(table)).map(columnKey => [
      columnKey,
      sql`excluded.${sql.identifier(toSnakeCase(columnKey))}`,
    ]),
  ) as SQLiteUpdateSetSource<TTable>;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: keyColumn, set: insertedValues });
  }
}

export async function deleteRows(
  transaction: Transaction,
  table: SQLiteTable,
  keyColumn: SQLiteColumn,
  keys: string[],
): Promise<void> {
  for (const batch of chunk(keys, ROWS_PER_STATEMENT)) {
    await transaction.delete(table).where(inArray(keyColumn, batch));
  }
}
