import initSqlJs from 'sql.js';

import {
  type DatabaseFileStorage,
  SqlJsDriver,
} from '../../dev/standIns/SqlJsDriver';
import type { Booth, Exhibitor, Fair, FloorPlan } from '../../src/api/types';
import {
  buildCatalogCursorKey,
  catalogDeltaWriters,
} from '../../src/db/catalogRepository';
import { setCursor } from '../../src/db/cursorRepository';
import type { Database } from '../../src/db/database';
import { storePublishedFairs } from '../../src/db/fairRepository';
import { openUserDatabase } from '../../src/session/userDatabase';
import { catalogResource, tipResource } from '../../src/sync/resources/catalog';
import { buildSnapshot } from './factories';

export interface Catalog {
  exhibitors?: Exhibitor[];
  booths?: Booth[];
  floorPlan?: FloorPlan;
}

export async function createSqliteDriver(storage?: DatabaseFileStorage) {
  return new SqlJsDriver(await initSqlJs(), storage);
}

export async function openTestDatabase() {
  return openUserDatabase(await createSqliteDriver(), 'test');
}

/** Stores `catalog` as a completed download of `fair`. */
export function storeCatalog(database: Database, fair: Fair, catalog: Catalog) {
  const { exhibitors = [], booths = [], floorPlan } = catalog;
  const writers = catalogDeltaWriters;
  return database.runInTransaction(async transaction => {
    await storePublishedFairs(transaction, [fair]);
    await writers.exhibitors(transaction, fair.id, buildSnapshot(exhibitors));
    await writers.booths(transaction, fair.id, buildSnapshot(booths));
    await writers['floor-plan'](
      transaction,
      fair.id,
      buildSnapshot(floorPlan ? [floorPlan] : []),
    );
    for (const endpoint of [
      ...catalogResource.revisionNames,
      ...tipResource.revisionNames,
    ]) {
      await setCursor(
        transaction,
        buildCatalogCursorKey(endpoint, fair.id),
        'cursor',
      );
    }
  });
}
