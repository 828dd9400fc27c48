import { keepPreviousData } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';

import {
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
import {
  buildSearchOptions,
  NO_SEARCH_OPTIONS,
  type SearchOptions,
} from './searchOptions';
import { useCatalogOverview } from './useCatalogOverview';

type SearchState = Pick<ExhibitorSearch, 'filters' | 'sort' | 'rowLimit'>;

export interface ExhibitorSearchController {
  fairId: string;
  filters: ExhibitorFilters;
  sort: ExhibitorSort;
  options: SearchOptions;
  /** Undefined until the first search has finished. */
  result: ExhibitorSearchResult | undefined;
  error: Error | null;
  /** The number of exhibitors at the fair. */
  totalCount: number;
  retry: () => void;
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
  const overviewQuery = useCatalogOverview();
  const overview = overviewQuery.data;
  const matchCriteria = useMemo(
    () => buildMatchCriteria(overview?.facetValues.subjects ?? [], profile),
    [overview, profile],
  );
  const options = useMemo(
    () =>
      overview
        ? buildSearchOptions(overview, matchCriteria)
        : NO_SEARCH_OPTIONS,
    [overview, matchCriteria],
  );

  const search = { ...state, fairId, matchCriteria };
  const resultQuery = useDatabaseQuery({
    // `dataUpdatedAt` stands for the overview's text, which is too long to hash.
    queryKey: ['exhibitorSearch', search, overviewQuery.dataUpdatedAt],
    queryFn: reader => searchExhibitors(reader, search, overview!.fairText),
    enabled: overview !== undefined,
    placeholderData: keepPreviousData,
  });
  const result = resultQuery.data;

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
    options,
    result,
    error: overviewQuery.error ?? resultQuery.error,
    totalCount: overview?.exhibitorCount ?? 0,
    retry: () =>
      overviewQuery.isError ? overviewQuery.refetch() : resultQuery.refetch(),
    updateFilters,
    toggleFacetValue: (facet, value) =>
      updateFilters({ [facet]: xor(state.filters[facet], [value]) }),
    clearFilters: () => updateFilters(EMPTY_FILTERS),
    setSort: sort =>
      setState(current => ({ ...current, sort, rowLimit: SEARCH_PAGE_SIZE })),
    loadNextPage: () => {
      if (result && result.rows.length < result.resultCount) {
        const rowLimit = result.rows.length * 2;
        setState(current => ({ ...current, rowLimit }));
      }
    },
  };
}
