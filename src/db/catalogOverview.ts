import { count, countDistinct, eq, type SQL, sql } from 'drizzle-orm';

import { listWords } from '../utils/textSearch';
import type { Reader } from './database';
import { countFacetValues } from './exhibitorSearch';
import {
  EMPTY_FILTERS,
  type Facet,
  FACET_VALUES_BY_WORD,
} from './exhibitorSearchCriteria';
import { booths, exhibitors } from './schema';
import type { FairText } from './termLookup';

/** What a fair's exhibitors have in common, whatever the search. */
export interface CatalogOverview {
  exhibitorCount: number;
  /** The values that occur, the commonest first. */
  facetValues: Record<Facet, string[]>;
  /** The number of distinct stated values. */
  valueCounts: Record<'openPositions' | 'startingSalary' | 'booth', number>;
  fairText: FairText;
}

function joinSearchTexts(
  table: typeof booths | typeof exhibitors,
): SQL<string> {
  return sql`coalesce(group_concat(${table.searchText}), '')`;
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
      exhibitorText: joinSearchTexts(exhibitors),
      openPositions: countDistinct(exhibitors.openPositions),
      startingSalary: countDistinct(exhibitors.startingSalary),
      booth: countDistinct(exhibitors.boothId),
    })
    .from(exhibitors)
    .where(eq(exhibitors.fairId, fairId));
  const [boothTotals] = await reader
    .select({ text: joinSearchTexts(booths) })
    .from(booths)
    .where(eq(booths.fairId, fairId));
  const { exhibitorCount, exhibitorText, ...valueCounts } = totals!;
  return {
    exhibitorCount,
    facetValues: {
      type: await listValues('type'),
      gradeLevels: await listValues('gradeLevels'),
      subjects: await listValues('subjects'),
      regions: await listValues('regions'),
    },
    valueCounts,
    fairText: {
      exhibitorText,
      boothText: boothTotals!.text,
      words: [...listWords([exhibitorText]), ...FACET_VALUES_BY_WORD.keys()],
    },
  };
}
