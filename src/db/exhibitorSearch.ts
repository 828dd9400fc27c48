import { asc, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Exhibitor } from '../api/types';
import type { MatchCriteria } from '../utils/profileMatch';
import type { Reader } from './database';
import {
  type ExhibitorListing,
  joinExhibitorState,
  LISTING_COLUMNS,
} from './exhibitorListing';
import {
  buildFilterCondition,
  buildGoodMatchExpression,
  type ExhibitorFilters,
  type Facet,
} from './exhibitorSearchCriteria';
import { booths, exhibitors } from './schema';

export type ExhibitorSort =
  'name' | 'bestMatch' | 'openPositions' | 'startingSalary' | 'booth';

export interface ExhibitorSearch {
  fairId: string;
  filters: ExhibitorFilters;
  sort: ExhibitorSort;
  matchCriteria: MatchCriteria;
  rowLimit: number;
}

export interface ExhibitorSearchRow
  extends ExhibitorListing, Pick<Exhibitor, 'startingSalary'> {
  isGoodMatch: boolean;
}

export interface ExhibitorSearchResult {
  /** The first `rowLimit` results. */
  rows: ExhibitorSearchRow[];
  resultCount: number;
}

export interface FacetValueCount {
  value: string;
  exhibitorCount: number;
}

// A keystroke reads one page, so its cost does not grow with the result count.
export const SEARCH_PAGE_SIZE = 60;

// SQLite sorts NULL lowest, so descending order puts unknown figures last.
function buildOrderTerms(sort: ExhibitorSort, isGoodMatch: SQL): SQL[] {
  switch (sort) {
    case 'name':
      return [];
    case 'bestMatch':
      return [desc(isGoodMatch), desc(exhibitors.openPositions)];
    case 'openPositions':
    case 'startingSalary':
      return [desc(exhibitors[sort])];
    case 'booth':
      return [sql`${booths.sortKey} nulls last`];
  }
}

export function countExhibitors(
  reader: Reader,
  fairId: string,
  filters: ExhibitorFilters,
): Promise<number> {
  return reader.$count(exhibitors, buildFilterCondition(fairId, filters));
}

export async function searchExhibitors(
  reader: Reader,
  { fairId, filters, sort, matchCriteria, rowLimit }: ExhibitorSearch,
): Promise<ExhibitorSearchResult> {
  const isGoodMatch = buildGoodMatchExpression(matchCriteria);
  const orderTerms = [
    ...buildOrderTerms(sort, isGoodMatch),
    asc(exhibitors.sortName),
  ];
  // Choosing the page first spares every other match the joins and the columns.
  const pageIds = reader
    .select({ id: exhibitors.id })
    .from(exhibitors)
    .leftJoin(booths, eq(booths.id, exhibitors.boothId))
    .where(buildFilterCondition(fairId, filters))
    .orderBy(...orderTerms)
    .limit(rowLimit);
  const selection = reader
    .select({
      ...LISTING_COLUMNS,
      startingSalary: exhibitors.startingSalary,
      isGoodMatch,
    })
    .from(exhibitors)
    .$dynamic();
  const rows = await joinExhibitorState(selection)
    .where(inArray(exhibitors.id, pageIds))
    .orderBy(...orderTerms);
  const resultCount =
    rows.length < rowLimit
      ? rows.length
      : await countExhibitors(reader, fairId, filters);
  return { rows, resultCount };
}

/**
 * Counts the exhibitors that each value of `facet` leaves under the other
 * `filters`. Values that leave none are absent.
 */
export function countFacetValues(
  reader: Reader,
  fairId: string,
  filters: ExhibitorFilters,
  facet: Facet,
): Promise<FacetValueCount[]> {
  const jsonArray =
    facet === 'type' ? sql`json_array(${exhibitors.type})` : exhibitors[facet];
  const value = sql<string>`facet.value`;
  return reader
    .select({ value, exhibitorCount: count() })
    .from(exhibitors)
    .crossJoin(sql`json_each(${jsonArray}) as facet`)
    .where(buildFilterCondition(fairId, { ...filters, [facet]: [] }))
    .groupBy(value)
    .orderBy(sql`${value} collate nocase`);
}
