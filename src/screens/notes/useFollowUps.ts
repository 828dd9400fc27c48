import type { UseQueryResult } from '@tanstack/react-query';

import { type FollowUp, listFollowUps } from '../../db/followUpQueries';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useFollowUps(): UseQueryResult<FollowUp[]> {
  return useDatabaseQuery({
    queryKey: ['followUps'],
    queryFn: listFollowUps,
  });
}
