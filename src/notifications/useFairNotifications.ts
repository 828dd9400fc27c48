import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';

import { markNotificationsRead } from '../db/notificationRepository';
import { notifications } from '../db/schema';
import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useUnawaitedWrite } from '../hooks/useUnawaitedWrite';

export type StoredNotification = typeof notifications.$inferSelect;

/** The active fair's notifications, newest first. */
export function useFairNotifications(): UseQueryResult<StoredNotification[]> {
  const fairId = useRequiredActiveFair().id;
  return useDatabaseQuery({
    queryKey: ['notifications', fairId],
    queryFn: reader =>
      reader
        .select()
        .from(notifications)
        .where(eq(notifications.fairId, fairId))
        .orderBy(desc(notifications.sentAt)),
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
