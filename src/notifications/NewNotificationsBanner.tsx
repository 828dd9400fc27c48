import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useSession } from '../hooks/useSession';
import { NotificationBanner } from './NotificationBanner';
import { useFairNotifications } from './useFairNotifications';
import { useOpenNotification } from './useOpenNotification';

/** One banner for all unread notifications that were sent after it mounted. */
export function NewNotificationsBanner(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useSession();
  const openNotification = useOpenNotification();
  const { data: notifications = [] } = useFairNotifications();
  const [mountTime] = useState(Date.now);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  const newNotifications = notifications.filter(
    ({ id, isRead, sentAt }) =>
      !isRead &&
      !dismissedIds.includes(id) &&
      Date.parse(sentAt) >= clock.convertDeviceTime(mountTime),
  );
  const [newestNotification] = newNotifications;
  if (!newestNotification) {
    return null;
  }

  const isBacklog = newNotifications.length > 1;
  const dismissBanner = (): void =>
    setDismissedIds([...dismissedIds, ...newNotifications.map(({ id }) => id)]);
  return (
    <NotificationBanner
      key={newestNotification.id}
      title={
        isBacklog
          ? `${newNotifications.length} new notifications`
          : newestNotification.title
      }
      body={
        isBacklog
          ? newNotifications.map(({ title }) => title).join(' · ')
          : newestNotification.body
      }
      onDismiss={dismissBanner}
      onPress={() => {
        dismissBanner();
        if (isBacklog) {
          navigation.navigate('Notifications');
        } else {
          openNotification(newestNotification);
        }
      }}
    />
  );
}
