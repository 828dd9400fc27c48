import { intersection, union } from 'es-toolkit/array';

import type { CatalogOverview } from '../../db/catalogOverview';
import type { ExhibitorSort } from '../../db/exhibitorSearch';
import { type Facet, FACETS } from '../../db/exhibitorSearchCriteria';
import { GRADE_LEVELS } from '../../utils/gradeLevels';
import {
  listFittingSubjects,
  type MatchCriteria,
} from '../../utils/profileMatch';
import { TYPE_LABELS } from './exhibitorLabels';

/** The filters, sorts and labels that tell a fair's exhibitors apart. */
export interface SearchOptions {
  facets: Facet[];
  /** In display order. */
  facetValues: Record<Facet, string[]>;
  sorts: ExhibitorSort[];
  hasBooths: boolean;
}

export const NO_SEARCH_OPTIONS: SearchOptions = {
  facets: [],
  facetValues: { type: [], gradeLevels: [], subjects: [], regions: [] },
  sorts: ['name'],
  hasBooths: false,
};

const FIGURE_SORTS = ['openPositions', 'startingSalary', 'booth'] as const;

export function buildSearchOptions(
  { facetValues, valueCounts }: CatalogOverview,
  matchCriteria: MatchCriteria,
): SearchOptions {
  const sorts: ExhibitorSort[] = ['name'];
  if (facetValues.subjects.length > 0) {
    sorts.push('bestMatch');
  }
  sorts.push(...FIGURE_SORTS.filter(sort => valueCounts[sort] > 1));
  return {
    facets: FACETS.filter(facet => facetValues[facet].length > 1),
    facetValues: {
      type: intersection(Object.keys(TYPE_LABELS), facetValues.type),
      gradeLevels: intersection(GRADE_LEVELS, facetValues.gradeLevels),
      subjects: union(listFittingSubjects(matchCriteria), facetValues.subjects),
      regions: facetValues.regions,
    },
    sorts,
    hasBooths: valueCounts.booth > 0,
  };
}
