import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '../../db/database';
import {
  countFacetValues,
  type FacetValueCount,
} from '../../db/exhibitorSearch';
import {
  EMPTY_FILTERS,
  type ExhibitorFilters,
  type Facet,
} from '../../db/exhibitorSearchCriteria';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { GRADE_LEVELS } from '../../utils/gradeLevels';
import { TYPE_LABELS } from './exhibitorLabels';

export type FacetValues = Record<Facet, string[]>;

export const FACETS: Facet[] = ['type', 'gradeLevels', 'subjects', 'regions'];

async function listFacetValues(
  reader: Reader,
  fairId: string,
): Promise<FacetValues> {
  async function listValues(facet: Facet): Promise<string[]> {
    const counts = await countFacetValues(reader, fairId, EMPTY_FILTERS, facet);
    return counts.map(({ value }) => value);
  }

  const types = await listValues('type');
  const gradeLevels = await listValues('gradeLevels');
  return {
    type: Object.keys(TYPE_LABELS).filter(type => types.includes(type)),
    gradeLevels: GRADE_LEVELS.filter(level => gradeLevels.includes(level)),
    subjects: await listValues('subjects'),
    regions: await listValues('regions'),
  };
}

/** The values that occur at the fair, in display order. */
export function useFacetValues(fairId: string): UseQueryResult<FacetValues> {
  return useDatabaseQuery({
    queryKey: ['facetValues', fairId],
    queryFn: reader => listFacetValues(reader, fairId),
  });
}

export function useFacetCounts(
  fairId: string,
  filters: ExhibitorFilters,
  facet: Facet,
): UseQueryResult<FacetValueCount[]> {
  return useDatabaseQuery({
    queryKey: ['facetCounts', fairId, filters, facet],
    queryFn: reader => countFacetValues(reader, fairId, filters, facet),
    placeholderData: keepPreviousData,
  });
}
