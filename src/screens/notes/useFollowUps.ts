import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type FollowUp, listFollowUps } from '../../db/followUpQueries';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNow } from '../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../utils/dateFormat';

/** Reads again each minute, since an interview joins the list when it starts. */
export function useFollowUps(): UseQueryResult<FollowUp[]> {
  const now = useNow();
  return useDatabaseQuery({
    queryKey: ['followUps', Math.floor(now / MILLISECONDS_PER_MINUTE)],
    queryFn: reader => listFollowUps(reader, now),
    placeholderData: keepPreviousData,
  });
}
