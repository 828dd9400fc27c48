import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../components/IconButton';
import { useUnreadCount } from './useNotifications';

export function NotificationBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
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
