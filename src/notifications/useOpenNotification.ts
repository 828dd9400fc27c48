import { StackActions, useNavigation } from '@react-navigation/native';

import type { Notification } from '../api/types';
import { useMarkNotificationsRead } from './useFairNotifications';

type NotificationTarget = Pick<Notification, 'id' | 'targetType' | 'targetId'>;

/** Marks a notification read and opens its exhibitor or tip, or else the inbox. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const markNotificationsRead = useMarkNotificationsRead();

  return ({ id, targetType, targetId }) => {
    markNotificationsRead([id]);
    if (targetType === 'exhibitor' && targetId) {
      // `navigate` would load the target into a detail screen that is already open.
      navigation.dispatch(
        StackActions.push('ExhibitorDetail', { exhibitorId: targetId }),
      );
    } else if (targetType === 'tip' && targetId) {
      navigation.dispatch(StackActions.push('TipArticle', { tipId: targetId }));
    } else {
      navigation.navigate('Notifications');
    }
  };
}
