import type { UseQueryResult } from '@tanstack/react-query';

import {
  type FavoriteChange,
  listFavoriteChanges,
} from '../../db/favoriteChangeRepository';
import {
  listSeekerInterviews,
  type SeekerInterview,
} from '../../db/seekerInterviewQueries';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

/** Covers every fair, unless `fairId` is given. */
export function useSeekerInterviews(
  fairId?: string,
): UseQueryResult<SeekerInterview[]> {
  return useDatabaseQuery({
    queryKey: ['seekerInterviews'],
    queryFn: listSeekerInterviews,
    select: entries =>
      entries.filter(({ interview }) => !fairId || interview.fairId === fairId),
  });
}

export function useFavoriteChanges(): FavoriteChange[] {
  const fairId = useRequiredActiveFair().id;
  const { data = [] } = useDatabaseQuery({
    queryKey: ['favoriteChanges', fairId],
    queryFn: reader => listFavoriteChanges(reader, fairId),
  });
  return data;
}
