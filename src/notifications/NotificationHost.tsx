import { type ReactNode, useCallback, useState } from 'react';

import type { Notification } from '../api/types';
import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { NotificationBanner } from './NotificationBanner';
import { useNotificationFeed } from './useNotificationFeed';
import { useOpenNotification } from './useOpenNotification';

/** Runs the active fair's feed and shows its banners one at a time. */
export function NotificationHost(): ReactNode {
  const fair = useRequiredActiveFair();
  const openNotification = useOpenNotification();
  const [queue, setQueue] = useState<Notification[]>([]);

  const enqueueNotification = useCallback((notification: Notification) => {
    setQueue(current => [...current, notification]);
  }, []);
  useNotificationFeed(fair.id, enqueueNotification);

  const notification = queue.find(({ fairId }) => fairId === fair.id);
  const dismissNotification = useCallback(() => {
    setQueue(current => current.filter(entry => entry !== notification));
  }, [notification]);

  if (!notification) {
    return null;
  }
  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onDismiss={dismissNotification}
      onPress={() => {
        dismissNotification();
        openNotification(notification);
      }}
    />
  );
}
