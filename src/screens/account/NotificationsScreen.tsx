import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionedList } from '../../components/SectionedList';
import { StackHeader } from '../../components/StackHeader';
import type { StoredNotification } from '../../db/notificationRepository';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import {
  useMarkNotificationsRead,
  useFairNotifications,
} from '../../notifications/useFairNotifications';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import { formatDayHeading } from '../../utils/dateFormat';
import { buildSectionRows, type SectionRow } from '../../utils/sectionRows';
import { NotificationCard } from './NotificationCard';

function buildDateSections(
  notifications: StoredNotification[],
  timeZone: string,
): SectionRow<StoredNotification>[] {
  return buildSectionRows(notifications, {
    getKey: notification => notification.id,
    getSection: ({ sentAt }) => {
      const title = formatDayHeading(sentAt, timeZone);
      return { key: title, title };
    },
  });
}

export function NotificationsScreen(): ReactElement {
  const { timeZone } = useRequiredActiveFair();
  const query = useFairNotifications();
  const openNotification = useOpenNotification();
  const markNotificationsRead = useMarkNotificationsRead();
  const { isRefreshing, refresh } = useSyncRefresh();
  const unreadIds = (query.data ?? [])
    .filter(notification => !notification.isRead)
    .map(notification => notification.id);

  const markAllButton = unreadIds.length > 0 && (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      onPress={() => markNotificationsRead(unreadIds)}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Notifications" actions={markAllButton} />}
    >
      <QueryContent query={query}>
        {notifications =>
          notifications.length === 0 ? (
            <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
              <EmptyState
                icon="notifications"
                title="No notifications yet."
                message="Booth changes and other news from the organizer will be listed here."
              />
            </ScrollContent>
          ) : (
            <SectionedList
              rows={buildDateSections(notifications, timeZone)}
              renderItem={notification => (
                <NotificationCard
                  notification={notification}
                  timeZone={timeZone}
                  onPress={() => openNotification(notification)}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
