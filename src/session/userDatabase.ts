import type { Database } from '../db/database';
import { migrationScripts } from '../db/migrationScripts';
import { openDatabase } from '../db/openDatabase';
import type { SqliteDriver } from '../services/services';

/** The token's subject names the file, so a start needs only the token. */
function getFileName(authSubject: string): string {
  return `user-${authSubject}.db`;
}

export function openUserDatabase(
  driver: SqliteDriver,
  authSubject: string,
): Promise<Database> {
  return openDatabase(driver, getFileName(authSubject), migrationScripts);
}

export function deleteUserDatabase(
  driver: SqliteDriver,
  authSubject: string,
): Promise<void> {
  return driver.deleteDatabase(getFileName(authSubject));
}
