import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq } from 'drizzle-orm';
import { useSnackbar } from '../components/Snackbar';
import { markNotificationsRead } from '../db/notificationRepository';
import { notifications } from '../db/schema';
import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../hooks/useDatabaseWrite';

export type StoredNotification = typeof notifications.$inferSelect;

/** The active fair's notifications, newest first. */
export function useNotifications(): UseQueryResult<StoredNotification[]> {
  const fairId = useRequiredActiveFair().id;
  return useDatabaseQuery({
    queryKey: ['notifications', fairId],
    tables: [notifications],
    queryFn: reader =>
      reader
        .select()
        .from(notifications)
        .where(eq(notifications.fairId, fairId))
        .orderBy(desc(notifications.sentAt)),
  });
}

export function useUnreadCount(): number {
  const { data = [] } = useNotifications();
  return data.filter(notification => !notification.isRead).length;
}

export function useMarkNotificationsRead(): (ids: string[]) => void {
  const markRead = useDatabaseWrite(markNotificationsRead);
  const showSnackbar = useSnackbar();
  return ids =>
    void markRead(ids).catch(() =>
      showSnackbar({ message: 'Couldn’t mark as read on this phone.' }),
    );
}
