import type { UseQueryResult } from '@tanstack/react-query';

import { type FollowUp, listFollowUps } from '../../db/followUpQueries';
import { exhibitors, notes, visits } from '../../db/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function useFollowUps(): UseQueryResult<FollowUp[]> {
  return useDatabaseQuery({
    queryKey: ['followUps'],
    tables: [notes, visits, exhibitors],
    queryFn: listFollowUps,
  });
}
