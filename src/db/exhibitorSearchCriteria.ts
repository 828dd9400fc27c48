import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { MatchCriteria } from '../utils/profileMatch';
import { normalizeSearchText } from '../utils/searchText';
import { booths, exhibitors, favorites } from './schema';

export type Facet = 'type' | 'gradeLevels' | 'subjects' | 'regions';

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

function containsAnyValue(jsonArray: SQLiteColumn, values: string[]): SQL {
  return sql`exists (select 1 from json_each(${jsonArray}) where value in ${values})`;
}

// instr() has no wildcards, so `%` and `_` in a query are literals.
function containsSubstring(column: SQLiteColumn, substring: string): SQL {
  return sql`instr(${column}, ${substring}) > 0`;
}

function buildFacetCondition(facet: Facet, values: string[]): SQL | undefined {
  if (values.length === 0) {
    return undefined;
  }
  return facet === 'type'
    ? sql`${exhibitors.type} in ${values}`
    : containsAnyValue(exhibitors[facet], values);
}

function buildQueryCondition(query: string): SQL | undefined {
  const substring = normalizeSearchText(query);
  if (substring === '') {
    return undefined;
  }
  return or(
    containsSubstring(exhibitors.searchText, substring),
    sql`${exhibitors.boothId} in (select ${booths.id} from ${booths} where ${containsSubstring(booths.searchText, substring)})`,
  );
}

/** Filters combine with AND, and the values of one filter with OR. */
export function buildFilterCondition(
  fairId: string,
  filters: ExhibitorFilters,
): SQL | undefined {
  const favoriteIds = sql`(select ${favorites.exhibitorId} from ${favorites} where ${favorites.isFavorite})`;
  return and(
    eq(exhibitors.fairId, fairId),
    filters.isFavoritesOnly ? inArray(exhibitors.id, favoriteIds) : undefined,
    buildQueryCondition(filters.query),
    buildFacetCondition('type', filters.type),
    buildFacetCondition('gradeLevels', filters.gradeLevels),
    buildFacetCondition('subjects', filters.subjects),
    buildFacetCondition('regions', filters.regions),
  );
}

/** A good match has a fitting subject, and no stated grade level rules it out. */
export function buildGoodMatchExpression({
  subjects,
  gradeLevels,
}: MatchCriteria): SQL<boolean> {
  const gradeCondition = buildFacetCondition('gradeLevels', gradeLevels);
  const condition = and(
    containsAnyValue(exhibitors.subjects, subjects),
    gradeCondition &&
      or(sql`json_array_length(${exhibitors.gradeLevels}) = 0`, gradeCondition),
  );
  return sql`${condition}`.mapWith(Boolean);
}
