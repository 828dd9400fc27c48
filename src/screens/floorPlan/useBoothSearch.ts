import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';

import {
  type BoothExhibitor,
  type BoothGroup,
  listExhibitorSubjects,
} from '../../db/floorPlanQueries';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTextSearch } from '../../hooks/useTextSearch';
import type { SearchField, TextSearchResult } from '../../utils/textSearch';
import { TYPE_LABELS } from '../exhibitors/exhibitorLabels';

export interface BoothMatch {
  group: BoothGroup;
  exhibitor: BoothExhibitor;
  subjects: string[];
}

export interface BoothSearch extends TextSearchResult<BoothMatch> {
  /** The distinct booths of `items`. */
  groups: BoothGroup[];
}

function getFields({ exhibitor, subjects }: BoothMatch): SearchField[] {
  const { name, city, type, boothLabel } = exhibitor;
  return [name, city, TYPE_LABELS[type], boothLabel, ...subjects];
}

/** Returns null while there is nothing to search for. Subjects are read once the field opens. */
export function useBoothSearch(
  fairId: string,
  boothGroups: BoothGroup[] | undefined,
  query: string | null,
): BoothSearch | null {
  const isOpen = query !== null;
  const { data: subjectRows } = useDatabaseQuery({
    queryKey: ['exhibitorSubjects', fairId],
    queryFn: reader => listExhibitorSubjects(reader, fairId),
    enabled: isOpen,
  });
  const candidates = useMemo(() => {
    if (!isOpen || !boothGroups) {
      return [];
    }
    const subjectsById = new Map(
      subjectRows?.map(({ id, subjects }) => [id, subjects]),
    );
    return boothGroups.flatMap(group =>
      group.exhibitors.map(exhibitor => ({
        group,
        exhibitor,
        subjects: subjectsById.get(exhibitor.id) ?? [],
      })),
    );
  }, [boothGroups, isOpen, subjectRows]);
  const result = useTextSearch(candidates, getFields, query ?? '');

  return useMemo(
    () =>
      result.terms.length > 0
        ? { ...result, groups: uniq(result.items.map(({ group }) => group)) }
        : null,
    [result],
  );
}
