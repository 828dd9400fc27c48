import { count, countDistinct, eq, sql } from 'drizzle-orm';

import { listWords } from '../utils/textSearch';
import type { Reader } from './database';
import { countFacetValues } from './exhibitorSearch';
import {
  EMPTY_FILTERS,
  type Facet,
  FACET_VALUES_BY_WORD,
} from './exhibitorSearchCriteria';
import { exhibitors } from './schema';

/** What a fair's exhibitors have in common, whatever the search. */
export interface CatalogOverview {
  exhibitorCount: number;
  /** The values that occur, the commonest first. */
  facetValues: Record<Facet, string[]>;
  /** The number of distinct stated values. */
  valueCounts: Record<'openPositions' | 'startingSalary' | 'booth', number>;
  /** The words that a misspelled query is compared with. */
  words: string[];
}

export async function getCatalogOverview(
  reader: Reader,
  fairId: string,
): Promise<CatalogOverview> {
  async function listValues(facet: Facet): Promise<string[]> {
    const search = { fairId, filters: EMPTY_FILTERS };
    const counts = await countFacetValues(reader, search, [], facet);
    return counts.map(({ value }) => value);
  }

  const [totals] = await reader
    .select({
      exhibitorCount: count(),
      searchText: sql<string>`coalesce(group_concat(${exhibitors.searchText}), '')`,
      openPositions: countDistinct(exhibitors.openPositions),
      startingSalary: countDistinct(exhibitors.startingSalary),
      booth: countDistinct(exhibitors.boothId),
    })
    .from(exhibitors)
    .where(eq(exhibitors.fairId, fairId));
  const { exhibitorCount, searchText, ...valueCounts } = totals!;
  return {
    exhibitorCount,
    facetValues: {
      type: await listValues('type'),
      gradeLevels: await listValues('gradeLevels'),
      subjects: await listValues('subjects'),
      regions: await listValues('regions'),
    },
    valueCounts,
    words: [...listWords([searchText]), ...FACET_VALUES_BY_WORD.keys()],
  };
}
