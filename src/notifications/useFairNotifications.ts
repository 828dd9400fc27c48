import type { UseQueryResult } from '@tanstack/react-query';

import {
  listNotifications,
  markNotificationsRead,
  type StoredNotification,
} from '../db/notificationRepository';
import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useUnawaitedWrite } from '../hooks/useUnawaitedWrite';

/** The active fair's notifications, newest first. */
export function useFairNotifications(): UseQueryResult<StoredNotification[]> {
  const fairId = useRequiredActiveFair().id;
  return useDatabaseQuery({
    queryKey: ['notifications', fairId],
    queryFn: reader => listNotifications(reader, fairId),
  });
}

export function useUnreadNotificationCount(): number {
  const { data = [] } = useFairNotifications();
  return data.filter(notification => !notification.isRead).length;
}

export function useMarkNotificationsRead(): (ids: string[]) => void {
  return useUnawaitedWrite(
    markNotificationsRead,
    'Couldn’t mark as read on this phone.',
  );
}
