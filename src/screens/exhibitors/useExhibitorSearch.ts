import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import {
  countExhibitors,
  type ExhibitorSearch,
  type ExhibitorSearchResult,
  type ExhibitorSort,
  searchExhibitors,
} from '../../db/exhibitorSearch';
import {
  EMPTY_FILTERS,
  type ExhibitorFilters,
  type Facet,
} from '../../db/exhibitorSearchCriteria';
import { LISTING_TABLES } from '../../db/exhibitorListing';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildMatchCriteria } from '../../utils/profileMatch';
import { type FacetValues, useFacetValues } from './useFacets';

// A keystroke reads one page, so its cost does not grow with the result count.
export const PAGE_SIZE = 60;

type SearchState = Pick<ExhibitorSearch, 'filters' | 'sort' | 'rowLimit'>;

export interface ExhibitorSearchController {
  fairId: string;
  filters: ExhibitorFilters;
  sort: ExhibitorSort;
  facetValues: FacetValues;
  results: UseQueryResult<ExhibitorSearchResult & { totalCount: number }>;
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
    rowLimit: PAGE_SIZE,
  });
  const facetValuesQuery = useFacetValues(fairId);
  const facetValues = facetValuesQuery.data ?? EMPTY_FILTERS;
  const matchCriteria = useMemo(
    () => buildMatchCriteria(facetValues.subjects, profile),
    [facetValues.subjects, profile],
  );

  const search = { ...state, fairId, matchCriteria };
  const results = useDatabaseQuery({
    queryKey: ['exhibitorSearch', search],
    tables: LISTING_TABLES,
    queryFn: async reader => ({
      ...(await searchExhibitors(reader, search)),
      totalCount: await countExhibitors(reader, fairId, EMPTY_FILTERS),
    }),
    // Rows read before the subjects would gain their "Good match" tags late.
    enabled: !facetValuesQuery.isPending,
    placeholderData: keepPreviousData,
  });

  function updateFilters(changes: Partial<ExhibitorFilters>): void {
    setState(current => ({
      ...current,
      filters: { ...current.filters, ...changes },
      rowLimit: PAGE_SIZE,
    }));
  }

  return {
    fairId,
    filters: state.filters,
    sort: state.sort,
    facetValues,
    results,
    updateFilters,
    toggleFacetValue: (facet, value) => {
      const values = state.filters[facet];
      updateFilters({
        [facet]: values.includes(value)
          ? values.filter(selectedValue => selectedValue !== value)
          : [...values, value],
      });
    },
    clearFilters: () => updateFilters(EMPTY_FILTERS),
    setSort: sort =>
      setState(current => ({ ...current, sort, rowLimit: PAGE_SIZE })),
    loadNextPage: () => {
      const { data } = results;
      if (data && data.rows.length < data.resultCount) {
        const rowLimit = data.rows.length * 2;
        setState(current => ({ ...current, rowLimit }));
      }
    },
  };
}
