import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  countFacetValues,
  type FacetValueCount,
} from '../../db/exhibitorSearch';
import type { Facet } from '../../db/exhibitorSearchCriteria';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ExhibitorSearchController } from './useExhibitorSearch';

/** Counts with the terms of the shown result, so near spellings count too. */
export function useFacetCounts(
  { fairId, filters, result }: ExhibitorSearchController,
  facet: Facet,
): UseQueryResult<FacetValueCount[]> {
  const lookups = result?.lookups ?? [];
  return useDatabaseQuery({
    queryKey: ['facetCounts', fairId, filters, lookups, facet],
    queryFn: reader =>
      countFacetValues(reader, { fairId, filters }, lookups, facet),
    placeholderData: keepPreviousData,
  });
}
