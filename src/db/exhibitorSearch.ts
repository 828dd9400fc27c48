import { asc, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Exhibitor } from '../api/types';
import type { MatchCriteria } from '../utils/profileMatch';
import { correctTerms, type SearchTerm } from '../utils/textSearch';
import type { Reader } from './database';
import {
  type ExhibitorListing,
  joinExhibitorState,
  LISTING_COLUMNS,
} from './exhibitorListing';
import {
  buildFilterCondition,
  buildMatchCountExpression,
  buildMatchingSubjectsExpression,
  type ExhibitorFilters,
  type Facet,
  LIST_FACET_COLUMNS,
  parseExhibitorQuery,
} from './exhibitorSearchCriteria';
import { booths, exhibitors } from './schema';
import { buildTermLookups, type FairText, type TermLookup } from './termLookup';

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
  /** Empty unless the exhibitor is a good match. */
  matchingSubjects: string[];
}

interface ExhibitorPage {
  /** The first `rowLimit` results. */
  rows: ExhibitorSearchRow[];
  resultCount: number;
}

export interface ExhibitorSearchResult extends ExhibitorPage {
  query: string;
  terms: SearchTerm[];
  lookups: TermLookup[];
  /** Whether nothing matched as typed, so that `rows` match near spellings. */
  isApproximate: boolean;
}

export interface FacetValueCount {
  value: string;
  exhibitorCount: number;
}

// A keystroke reads one page, so its cost does not grow with the result count.
export const SEARCH_PAGE_SIZE = 60;

// SQLite sorts NULL lowest, so descending order puts unknown figures last.
function buildOrderTerms({ sort, matchCriteria }: ExhibitorSearch): SQL[] {
  switch (sort) {
    case 'name':
      return [];
    case 'bestMatch':
      return [
        desc(buildMatchCountExpression(matchCriteria)),
        desc(exhibitors.openPositions),
      ];
    case 'openPositions':
    case 'startingSalary':
      return [desc(exhibitors[sort])];
    case 'booth':
      return [sql`${booths.sortKey} nulls last`];
  }
}

async function readPage(
  reader: Reader,
  search: ExhibitorSearch,
  lookups: TermLookup[],
): Promise<ExhibitorPage> {
  const { fairId, filters, matchCriteria, rowLimit } = search;
  const condition = buildFilterCondition(fairId, filters, lookups);
  const orderTerms = [...buildOrderTerms(search), asc(exhibitors.sortName)];
  // Choosing the page first spares every other match the joins and the columns.
  const pageIds = reader
    .select({ id: exhibitors.id })
    .from(exhibitors)
    .leftJoin(booths, eq(booths.id, exhibitors.boothId))
    .where(condition)
    .orderBy(...orderTerms)
    .limit(rowLimit);
  const selection = reader
    .select({
      ...LISTING_COLUMNS,
      startingSalary: exhibitors.startingSalary,
      matchingSubjects: buildMatchingSubjectsExpression(matchCriteria),
    })
    .from(exhibitors)
    .$dynamic();
  const rows = await joinExhibitorState(selection)
    .where(inArray(exhibitors.id, pageIds))
    .orderBy(...orderTerms);
  const resultCount =
    rows.length < rowLimit
      ? rows.length
      : await reader.$count(exhibitors, condition);
  return { rows, resultCount };
}

/** Returns `terms` with near spellings from `fairText`, or null if they match as typed or have none. */
async function findCorrectedTerms(
  reader: Reader,
  { fairId, filters }: ExhibitorSearch,
  terms: SearchTerm[],
  fairText: FairText,
): Promise<SearchTerm[] | null> {
  const correctedTerms = correctTerms(terms, fairText.words);
  if (correctedTerms === null) {
    return null;
  }
  // A word that `fairText.words` lacks can still match, as a booth label does.
  const unknownTerms = terms.filter(
    (term, index) => term.length < correctedTerms[index]!.length,
  );
  const condition = buildFilterCondition(
    fairId,
    filters,
    buildTermLookups(unknownTerms, fairText),
  );
  return (await reader.$count(exhibitors, condition)) === 0
    ? correctedTerms
    : null;
}

export async function searchExhibitors(
  reader: Reader,
  search: ExhibitorSearch,
  fairText: FairText,
): Promise<ExhibitorSearchResult> {
  const { query } = search.filters;
  const typedTerms = parseExhibitorQuery(query);
  const correctedTerms = await findCorrectedTerms(
    reader,
    search,
    typedTerms,
    fairText,
  );
  const terms = correctedTerms ?? typedTerms;
  const lookups = buildTermLookups(terms, fairText);
  const page = await readPage(reader, search, lookups);
  return {
    ...page,
    query,
    terms,
    lookups,
    isApproximate: correctedTerms !== null && page.resultCount > 0,
  };
}

/**
 * Counts the exhibitors that each value of `facet` leaves under `lookups` and the
 * other `filters`, the commonest value first. Values that leave none are absent.
 */
export function countFacetValues(
  reader: Reader,
  { fairId, filters }: Pick<ExhibitorSearch, 'fairId' | 'filters'>,
  lookups: TermLookup[],
  facet: Facet,
): Promise<FacetValueCount[]> {
  const jsonArray =
    facet === 'type'
      ? sql`json_array(${exhibitors.type})`
      : LIST_FACET_COLUMNS[facet];
  const value = sql<string>`facet.value`;
  return reader
    .select({ value, exhibitorCount: count() })
    .from(exhibitors)
    .crossJoin(sql`json_each(${jsonArray}) as facet`)
    .where(buildFilterCondition(fairId, { ...filters, [facet]: [] }, lookups))
    .groupBy(value)
    .orderBy(desc(count()), sql`${value} collate nocase`);
}
