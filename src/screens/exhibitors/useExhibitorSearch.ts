import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';

import {
  countExhibitors,
  type ExhibitorSearch,
  type ExhibitorSearchResult,
  type ExhibitorSort,
  SEARCH_PAGE_SIZE,
  searchExhibitors,
} from '../../db/exhibitorSearch';
import {
  EMPTY_FILTERS,
  type ExhibitorFilters,
  type Facet,
} from '../../db/exhibitorSearchCriteria';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildMatchCriteria } from '../../utils/profileMatch';
import { type FacetValues, useFacetValues } from './useFacets';

type SearchState = Pick<ExhibitorSearch, 'filters' | 'sort' | 'rowLimit'>;

export interface ExhibitorSearchController {
  fairId: string;
  filters: ExhibitorFilters;
  sort: ExhibitorSort;
  facetValues: FacetValues;
  results: UseQueryResult<ExhibitorSearchResult>;
  /** The number of exhibitors at the fair. */
  totalCount: number;
  updateFilters: (changes: Partial<ExhibitorFilters>) => void;
  toggleFacetValue: (facet: Facet, value: string) => void;
  clearFilters: () => void;
  setSort: (sort: ExhibitorSort) => void;
  loadNextPage: () => void;
}

export function useExhibitorSearch(fairId: string): ExhibitorSearchController {
  const { profile } = useCurrentUser();
  const [state, setState] = useState<SearchState>({
    filters: EMPTY_FILTERS,
    sort: 'name',
    rowLimit: SEARCH_PAGE_SIZE,
  });
  const facetValuesQuery = useFacetValues(fairId);
  const facetValues = facetValuesQuery.data ?? EMPTY_FILTERS;
  const matchCriteria = useMemo(
    () => buildMatchCriteria(facetValues.subjects, profile),
    [facetValues.subjects, profile],
  );

  const totalCountQuery = useDatabaseQuery({
    queryKey: ['exhibitorCount', fairId],
    queryFn: reader => countExhibitors(reader, fairId, EMPTY_FILTERS),
  });

  const search = { ...state, fairId, matchCriteria };
  const results = useDatabaseQuery({
    queryKey: ['exhibitorSearch', search],
    queryFn: reader => searchExhibitors(reader, search),
    // Rows read earlier would gain their "Good match" tags and total late.
    enabled: !facetValuesQuery.isPending && !totalCountQuery.isPending,
    placeholderData: keepPreviousData,
  });

  function updateFilters(changes: Partial<ExhibitorFilters>): void {
    setState(current => ({
      ...current,
      filters: { ...current.filters, ...changes },
      rowLimit: SEARCH_PAGE_SIZE,
    }));
  }

  return {
    fairId,
    filters: state.filters,
    sort: state.sort,
    facetValues,
    results,
    totalCount: totalCountQuery.data ?? 0,
    updateFilters,
    toggleFacetValue: (facet, value) =>
      updateFilters({ [facet]: xor(state.filters[facet], [value]) }),
    clearFilters: () => updateFilters(EMPTY_FILTERS),
    setSort: sort =>
      setState(current => ({ ...current, sort, rowLimit: SEARCH_PAGE_SIZE })),
    loadNextPage: () => {
      const { data } = results;
      if (data && data.rows.length < data.resultCount) {
        const rowLimit = data.rows.length * 2;
        setState(current => ({ ...current, rowLimit }));
      }
    },
  };
}
