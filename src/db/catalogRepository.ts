import { eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import type { CatalogEndpoint, CatalogItems } from '../api/fairsApi';
import type { Delta, ExhibitorSummary } from '../api/types';
import { deleteRows, upsertRows } from './bulkWrites';
import type { Reader, Transaction } from './database';
import { buildBoothKeys, buildExhibitorKeys } from './exhibitorKeys';
import {
  booths,
  cursors,
  exhibitors,
  fairs,
  floorPlans,
  interviews,
  logos,
  notes,
  tips,
  visits,
} from './schema';

type CatalogTable =
  | typeof exhibitors
  | typeof booths
  | typeof floorPlans
  | typeof tips
  | typeof logos;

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
  logos: createDeltaWriter(logos, (logo, fairId) => ({ ...logo, fairId })),
};

export function buildCatalogCursorKey(
  endpoint: CatalogEndpoint,
  fairId: string,
): string {
  return `${endpoint}:${fairId}`;
}

export async function hasPulledEndpoints(
  reader: Reader,
  fairId: string,
  endpoints: CatalogEndpoint[],
): Promise<boolean> {
  const keys = endpoints.map(endpoint =>
    buildCatalogCursorKey(endpoint, fairId),
  );
  return (
    (await reader.$count(cursors, inArray(cursors.key, keys))) === keys.length
  );
}

export async function findHallImageUrl(
  reader: Reader,
  fairId: string,
): Promise<string | null> {
  const row = await reader
    .select({ imageUrl: floorPlans.imageUrl })
    .from(floorPlans)
    .where(eq(floorPlans.fairId, fairId))
    .get();
  return row?.imageUrl ?? null;
}

export async function findLogoUri(
  reader: Reader,
  exhibitorId: string,
): Promise<string | null> {
  const row = await reader
    .select()
    .from(logos)
    .where(eq(logos.id, exhibitorId))
    .get();
  return row?.dataUri ?? null;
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

async function findInterviewSummary(
  reader: Reader,
  exhibitorId: string,
): Promise<ExhibitorSummary | undefined> {
  const row = await reader
    .select({
      name: sql<string>`json_extract(${interviews.content}, '$.exhibitorName')`,
      fairId: fairs.id,
      fairName: fairs.name,
      fairStartsAt: fairs.startsAt,
    })
    .from(interviews)
    .innerJoin(
      fairs,
      eq(fairs.id, sql`json_extract(${interviews.content}, '$.fairId')`),
    )
    .where(
      eq(
        sql`json_extract(${interviews.content}, '$.exhibitorId')`,
        exhibitorId,
      ),
    )
    .get();
  return row && { ...row, id: exhibitorId, website: null, contactEmail: null };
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
    (await findStoredSummary(reader, visits, exhibitorId)) ??
    (await findInterviewSummary(reader, exhibitorId)) ?? {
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
