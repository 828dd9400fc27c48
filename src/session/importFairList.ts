import type { Fair } from '../api/types';
import type { Database } from '../db/database';
import { storePublishedFairs } from '../db/fairRepository';
import type { KeyValueStore } from '../services/services';
import { readJsonItem } from './jsonStorage';

const FAIRS_KEY = 'fairs';

/** Moves the list that version 0.1 kept in the key-value store to SQLite. */
export async function importFairList(
  keyValueStore: KeyValueStore,
  database: Database,
): Promise<void> {
  const fairs = await readJsonItem<Fair[]>(keyValueStore, FAIRS_KEY);
  if (fairs !== null) {
    await database.runInTransaction(transaction =>
      storePublishedFairs(transaction, fairs),
    );
    await keyValueStore.removeItem(FAIRS_KEY);
  }
}
