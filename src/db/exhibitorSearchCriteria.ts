import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sortBy } from 'es-toolkit/array';

import { listFittingSubjects, type MatchCriteria } from '../utils/profileMatch';
import { normalizeSearchText } from '../utils/searchText';
import { parseQuery, type SearchTerm } from '../utils/textSearch';
import { booths, exhibitors, favorites } from './schema';
import type { TermLookup } from './termLookup';

export type Facet = 'type' | 'gradeLevels' | 'subjects' | 'regions';

export const FACETS: Facet[] = ['type', 'gradeLevels', 'subjects', 'regions'];

export interface ExhibitorFilters extends Record<Facet, string[]> {
  query: string;
  isFavoritesOnly: boolean;
}

export const EMPTY_FILTERS: ExhibitorFilters = {
  query: '',
  isFavoritesOnly: false,
  type: [],
  gradeLevels: [],
  subjects: [],
  regions: [],
};

export const LIST_FACET_COLUMNS = {
  gradeLevels: exhibitors.gradeLevels,
  subjects: exhibitors.subjectNames,
  regions: exhibitors.regions,
};

/** Words that match a filter's value. Only the whole word does: "art" is not a charter. */
export const FACET_VALUES_BY_WORD = new Map<string, [Facet, string]>([
  ['public', ['type', 'public']],
  ['charter', ['type', 'charter']],
  ['charters', ['type', 'charter']],
  ['private', ['type', 'private']],
  ['district', ['type', 'district']],
  ['districts', ['type', 'district']],
  ['elementary', ['gradeLevels', 'Elementary']],
  ['middle', ['gradeLevels', 'Middle']],
  ['high', ['gradeLevels', 'High school']],
]);

const SCHOOL_AFTER_FACET_WORD =
  /\b(public|charter|private|elementary|middle|high) schools?\b/g;
const SCHOOL_BEFORE_DISTRICT = /\bschool (districts?)\b/g;
const BOOTH_BEFORE_LABEL = /\bbooth (\S*\d)/g;

/** Leaves out the words that only say which field is meant, as in "charter school" and "booth 12". */
export function parseExhibitorQuery(query: string): SearchTerm[] {
  return parseQuery(
    normalizeSearchText(query)
      .replace(SCHOOL_AFTER_FACET_WORD, '$1')
      .replace(SCHOOL_BEFORE_DISTRICT, '$1')
      .replace(BOOTH_BEFORE_LABEL, '$1'),
  );
}

// Finding the quoted value in the JSON text is several times faster than json_each().
function containsAnyValue(jsonArray: SQLiteColumn, values: string[]): SQL {
  const quotedValues = values.map(value => JSON.stringify(value));
  return containsAnySubstring(jsonArray, quotedValues);
}

// instr() has no wildcards, so `%` and `_` in a query are literals.
function containsAnySubstring(column: SQLiteColumn, substrings: string[]): SQL {
  const conditions = substrings.map(
    substring => sql`instr(${column}, ${substring}) > 0`,
  );
  return sql`(${or(...conditions) ?? sql`0`})`;
}

function buildFacetCondition(facet: Facet, values: string[]): SQL | undefined {
  if (values.length === 0) {
    return undefined;
  }
  return facet === 'type'
    ? sql`${exhibitors.type} in ${values}`
    : containsAnyValue(LIST_FACET_COLUMNS[facet], values);
}

function buildTermCondition(
  fairId: string,
  { term, exhibitorSubstrings, boothSubstrings }: TermLookup,
): SQL {
  const facetConditions = term.map(word => {
    const facetValue = FACET_VALUES_BY_WORD.get(word);
    return facetValue && buildFacetCondition(facetValue[0], [facetValue[1]]);
  });
  const isBoothMatching = and(
    eq(booths.fairId, fairId),
    containsAnySubstring(booths.searchText, boothSubstrings),
  );
  return or(
    ...facetConditions,
    containsAnySubstring(exhibitors.searchText, exhibitorSubstrings),
    boothSubstrings.length > 0
      ? sql`${exhibitors.boothId} in (select ${booths.id} from ${booths} where ${isBoothMatching})`
      : undefined,
  )!;
}

/** `lookups` stand for `filters.query`. Terms and filters combine with AND, and the values of one filter with OR. */
export function buildFilterCondition(
  fairId: string,
  filters: ExhibitorFilters,
  lookups: TermLookup[],
): SQL | undefined {
  const favoriteIds = sql`(select ${favorites.exhibitorId} from ${favorites} where ${favorites.isFavorite})`;
  return and(
    eq(exhibitors.fairId, fairId),
    filters.isFavoritesOnly ? inArray(exhibitors.id, favoriteIds) : undefined,
    // The longest word usually rejects the most rows.
    ...sortBy(lookups, [({ term }) => -term[0]!.length]).map(lookup =>
      buildTermCondition(fairId, lookup),
    ),
    ...FACETS.map(facet => buildFacetCondition(facet, filters[facet])),
  );
}

/** The number of the seeker's subjects that an exhibitor hires for; 0 if its grade levels rule it out. */
export function buildMatchCountExpression({
  subjectGroups,
  gradeLevels,
}: MatchCriteria): SQL<number> {
  const groupMatches = subjectGroups.map(group =>
    containsAnyValue(exhibitors.subjectNames, group),
  );
  const matchCount = sql.join([sql`0`, ...groupMatches], sql` + `);
  const isGradeFitting =
    gradeLevels.length === 0
      ? sql`1`
      : or(
          eq(exhibitors.gradeLevels, []),
          buildFacetCondition('gradeLevels', gradeLevels),
        );
  return sql`case when ${isGradeFitting} then ${matchCount} else 0 end`;
}

/** The subjects that make an exhibitor a good match; empty if it is none. */
export function buildMatchingSubjectsExpression(
  criteria: MatchCriteria,
): SQL<string[]> {
  const isGoodMatch = sql`${buildMatchCountExpression(criteria)} > 0`;
  return sql`(select json_group_array(value) from json_each(${exhibitors.subjectNames}) where ${isGoodMatch} and value in ${listFittingSubjects(criteria)})`.mapWith(
    exhibitors.subjectNames,
  );
}
