import { putBatch } from '../../api/syncApi';
import type { NotificationRead } from '../../api/types';
import { storeNotificationReads } from '../../db/notificationRepository';
import { declareUserRows } from '../engine/declareUserRows';

export const notificationReadResource = declareUserRows<NotificationRead>({
  name: 'notification-reads',
  resource: 'notificationRead',
  getItemId: read => read.notificationId,
  sendRows: ({ apiClient }, notificationIds) =>
    putBatch(
      apiClient,
      '/notification-reads',
      notificationIds.map(notificationId => ({ notificationId })),
    ),
  storeItems: storeNotificationReads,
  // A rejected read leaves nothing for the user to correct.
  shouldDiscard: () => true,
});
