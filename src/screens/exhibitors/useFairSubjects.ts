import { useActiveFair } from '../../hooks/useActiveFair';
import { useFacetValues } from './useFacets';

/** The subjects that the active fair's exhibitors hire for; empty with no active fair. */
export function useFairSubjects(): string[] {
  return useFacetValues(useActiveFair()?.id ?? '').data?.subjects ?? [];
}
