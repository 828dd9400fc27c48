import { ne } from 'drizzle-orm';

import type { Exhibitor } from '../api/types';
import { normalizeSearchText } from '../utils/searchText';
import { resolveSubjects, VOCABULARY_VERSION } from '../utils/subjects';
import { buildSearchText } from '../utils/textSearch';
import { upsertRows } from './bulkWrites';
import type { Transaction } from './database';
import { booths, exhibitors } from './schema';

const PADDED_NUMBER_LENGTH = 10;

type ExhibitorKeys = Pick<
  typeof exhibitors.$inferSelect,
  'searchText' | 'sortName' | 'subjectNames' | 'vocabularyVersion'
>;

/** Zero-pads digit runs, so that SQLite's binary collation puts A2 before A10. */
function buildNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Derives the columns that exhibitor search filters and sorts by. */
export function buildExhibitorKeys({
  name,
  city,
  state,
  subjects,
  regions,
}: Pick<
  Exhibitor,
  'name' | 'city' | 'state' | 'subjects' | 'regions'
>): ExhibitorKeys {
  const subjectNames = resolveSubjects(subjects);
  return {
    searchText: buildSearchText([
      name,
      city,
      state,
      ...subjects,
      ...subjectNames,
      ...regions,
    ]),
    sortName: buildNaturalSortKey(name),
    subjectNames,
    vocabularyVersion: VOCABULARY_VERSION,
  };
}

/** Derives the columns that match and order a booth by its label. */
export function buildBoothKeys({ label }: { label: string }): {
  searchText: string;
  sortKey: string;
} {
  return {
    searchText: buildSearchText([label, label.replace(/\s/g, '')]),
    sortKey: buildNaturalSortKey(label),
  };
}

/** Derives the keys of the stored fairs again if an earlier version of the app wrote them. */
export async function refreshSearchKeys(
  transaction: Transaction,
): Promise<void> {
  const outdatedRows = await transaction
    .select()
    .from(exhibitors)
    .where(ne(exhibitors.vocabularyVersion, VOCABULARY_VERSION));
  if (outdatedRows.length === 0) {
    return;
  }
  await upsertRows(
    transaction,
    exhibitors,
    exhibitors.id,
    outdatedRows.map(row => ({ ...row, ...buildExhibitorKeys(row) })),
  );
  const boothRows = await transaction.select().from(booths);
  await upsertRows(
    transaction,
    booths,
    booths.id,
    boothRows.map(row => ({ ...row, ...buildBoothKeys(row) })),
  );
}
