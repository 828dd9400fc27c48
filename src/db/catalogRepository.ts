import { eq, inArray } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import type { CatalogEndpoint, CatalogItems } from '../api/fairsApi';
import type { Delta, ExhibitorSummary, Fair } from '../api/types';
import { deleteRows, upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { buildBoothKeys, buildExhibitorKeys } from './exhibitorKeys';
import {
  booths,
  cursors,
  exhibitors,
  fairs,
  floorPlans,
  notes,
  tips,
  visits,
} from './schema';

type CatalogTable =
  typeof exhibitors | typeof booths | typeof floorPlans | typeof tips;

type DeltaWriter<TItem> = (
  transaction: Transaction,
  fairId: string,
  delta: Delta<TItem>,
) => Promise<void>;

function createDeltaWriter<TItem, TTable extends CatalogTable>(
  table: TTable,
  buildRow: (item: TItem, fairId: string) => SQLiteInsertValue<TTable>,
): DeltaWriter<TItem> {
  return async (transaction, fairId, delta) => {
    if (delta.isSnapshot) {
      await transaction.delete(table).where(eq(table.fairId, fairId));
    }
    await deleteRows(transaction, table, table.id, delta.deletedIds);
    const rows = delta.items.map(item => buildRow(item, fairId));
    await upsertRows(transaction, table, table.id, rows);
  };
}

export const catalogDeltaWriters: {
  [TEndpoint in CatalogEndpoint]: DeltaWriter<CatalogItems[TEndpoint]>;
} = {
  exhibitors: createDeltaWriter(exhibitors, exhibitor => ({
    ...exhibitor,
    ...buildExhibitorKeys(exhibitor),
  })),
  booths: createDeltaWriter(booths, (booth, fairId) => ({
    ...booth,
    ...buildBoothKeys(booth),
    fairId,
  })),
  'floor-plan': createDeltaWriter(floorPlans, (plan, fairId) => ({
    ...plan,
    fairId,
  })),
  tips: createDeltaWriter(tips, tip => tip),
};

export const CATALOG_ENDPOINTS = Object.keys(
  catalogDeltaWriters,
) as CatalogEndpoint[];

export function buildCatalogCursorKey(
  endpoint: CatalogEndpoint,
  fairId: string,
): string {
  return `${endpoint}:${fairId}`;
}

export async function storeFair(
  transaction: Transaction,
  fair: Fair,
): Promise<void> {
  await upsertRows(transaction, fairs, fairs.id, [fair]);
}

/** Whether every catalog endpoint of the fair has been pulled at least once. */
export async function isFairDownloaded(
  reader: Reader,
  fairId: string,
): Promise<boolean> {
  const keys = CATALOG_ENDPOINTS.map(endpoint =>
    buildCatalogCursorKey(endpoint, fairId),
  );
  return (
    (await reader.$count(cursors, inArray(cursors.key, keys))) === keys.length
  );
}

/** Returns the URLs of the fair's images, the hall image first. */
export async function listImageUrls(
  reader: Reader,
  fairId: string,
): Promise<string[]> {
  const hallImages = await reader
    .select({ url: floorPlans.imageUrl })
    .from(floorPlans)
    .where(eq(floorPlans.fairId, fairId));
  const logos = await reader
    .select({ url: exhibitors.logoUrl })
    .from(exhibitors)
    .where(eq(exhibitors.fairId, fairId))
    .orderBy(exhibitors.sortName);
  return [...hallImages, ...logos].flatMap(image => image.url ?? []);
}

/** Omits the exhibitors that are withdrawn or not downloaded. */
export function listCatalogSummaries(
  reader: Reader,
  exhibitorIds: string[],
): Promise<ExhibitorSummary[]> {
  return reader
    .select({
      id: exhibitors.id,
      name: exhibitors.name,
      website: exhibitors.website,
      contactEmail: exhibitors.contactEmail,
      fairId: exhibitors.fairId,
      fairName: fairs.name,
      fairStartsAt: fairs.startsAt,
    })
    .from(exhibitors)
    .innerJoin(fairs, eq(fairs.id, exhibitors.fairId))
    .where(inArray(exhibitors.id, exhibitorIds));
}

async function findStoredSummary(
  reader: Reader,
  table: typeof notes | typeof visits,
  exhibitorId: string,
): Promise<ExhibitorSummary | undefined> {
  const row = await reader
    .select({ exhibitor: table.exhibitor })
    .from(table)
    .where(eq(table.exhibitorId, exhibitorId))
    .get();
  return row?.exhibitor;
}

/**
 * Returns what a note or visit keeps about its exhibitor. A pull can remove the
 * exhibitor while its screen is open; a first write must still succeed, so it
 * gets a placeholder that the push result replaces.
 */
export async function getExhibitorSummary(
  reader: Reader,
  exhibitorId: string,
): Promise<ExhibitorSummary> {
  return (
    (await listCatalogSummaries(reader, [exhibitorId]))[0] ??
    (await findStoredSummary(reader, notes, exhibitorId)) ??
    (await findStoredSummary(reader, visits, exhibitorId)) ?? {
      id: exhibitorId,
      name: 'Withdrawn exhibitor',
      website: null,
      contactEmail: null,
      fairId: '',
      fairName: 'Other fairs',
      fairStartsAt: new Date().toISOString(),
    }
  );
}
