import type { Database } from '../db/database';
import { refreshSearchKeys } from '../db/exhibitorKeys';
import { migrationScripts } from '../db/migrationScripts';
import { openDatabase } from '../db/openDatabase';
import type { SqliteDriver } from '../services/services';

/** The token's subject names the file, so a start needs only the token. */
function getFileName(authSubject: string): string {
  return `user-${authSubject}.db`;
}

export async function openUserDatabase(
  driver: SqliteDriver,
  authSubject: string,
): Promise<Database> {
  const database = await openDatabase(
    driver,
    getFileName(authSubject),
    migrationScripts,
  );
  // With storage full, the fair still opens, with its earlier keys until the next start.
  await database.runInTransaction(refreshSearchKeys).catch(() => {});
  return database;
}

export function deleteUserDatabase(
  driver: SqliteDriver,
  authSubject: string,
): Promise<void> {
  return driver.deleteDatabase(getFileName(authSubject));
}
