import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import type { Schemas } from '../../api/types';

const POLL_INTERVAL_MS = 30_000;

export type Message = Schemas['FeedbackPublic'];

export function useMessages(): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: ['messages'],
    queryFn: () => getData(api.GET('/admin/feedback')),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
