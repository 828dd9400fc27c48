import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../components/IconButton';
import { useUnreadNotificationCount } from './useFairNotifications';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'
      }
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
