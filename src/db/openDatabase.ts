import { sql } from 'drizzle-orm';

import type { SqliteDriver } from '../services/services';
import { Database, type Transaction } from './database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** `user_version` holds the number of scripts that have been applied. */
async function applyMigrations(
  transaction: Transaction,
  scripts: string[],
): Promise<void> {
  const [versionRow] = await transaction.values<[number]>(
    sql`pragma user_version`,
  );
  const appliedCount = versionRow?.[0] ?? 0;
  if (appliedCount > scripts.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the ${scripts.length} known migrations.`,
    );
  }
  for (const script of scripts.slice(appliedCount)) {
    for (const statement of script.split(STATEMENT_SEPARATOR)) {
      await transaction.run(sql.raw(statement));
    }
  }
  if (appliedCount < scripts.length) {
    await transaction.run(sql.raw(`pragma user_version = ${scripts.length}`));
  }
}

export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  migrationScripts: string[],
): Promise<Database> {
  const database = new Database(await driver.openDatabase(fileName));
  try {
    await database.runInTransaction(transaction =>
      applyMigrations(transaction, migrationScripts),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
