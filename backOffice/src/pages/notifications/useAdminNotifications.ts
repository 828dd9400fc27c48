import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import type { Schemas } from '../../api/types';

/** The server sends a scheduled notification without any request from the page. */
const POLL_INTERVAL_MS = 30_000;

export type Notification = Schemas['NotificationDetail'];

export function useAdminNotifications(
  fairId: string,
): UseQueryResult<Notification[]> {
  return useQuery({
    queryKey: ['notifications', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/notifications', {
          params: { path: { fair_id: fairId } },
        }),
      ),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
