import { omit } from 'es-toolkit/object';

import { api, getData } from '../../api/client';
import type { Fair, Schemas } from '../../api/types';
import type { RecordAdapter } from '../../hooks/useRecordEditor';
import { convertToLocalTime } from '../../utils/localTime';
import { decodeTarget, encodeTarget, NO_TARGET } from './targets';
import type { Notification } from './useAdminNotifications';

interface NotificationValues extends Pick<
  Notification,
  'audience' | 'title' | 'body'
> {
  target: string;
  timing: 'now' | 'later';
  /** Local to the fair. */
  sendAt: string;
}

type NotificationFields = Schemas['NotificationCreate'] & { sendsNow: boolean };

export function createNotificationAdapter(
  fair: Fair,
): RecordAdapter<Notification, NotificationValues, NotificationFields> {
  return {
    convertToValues: notification => ({
      audience: notification?.audience ?? 'all',
      title: notification?.title ?? '',
      body: notification?.body ?? '',
      target: notification ? encodeTarget(notification) : NO_TARGET,
      timing: notification && !notification.sentAt ? 'later' : 'now',
      sendAt: convertToLocalTime(
        notification?.sendAt ?? fair.startsAt,
        fair.timeZone,
      ),
    }),
    convertToFields: ({ target, timing, sendAt, ...values }) => ({
      ...values,
      ...decodeTarget(target),
      sendsNow: timing === 'now',
      sendAt: timing === 'now' ? null : sendAt,
    }),
    dependentFields: { targetId: ['targetType'] },
    formFieldNames: { targetId: 'target' },
    create: (id, fields) =>
      getData(
        api.POST('/admin/fairs/{fair_id}/notifications', {
          params: { path: { fair_id: fair.id } },
          body: { ...omit(fields, ['sendsNow']), id },
        }),
      ),
    update: (id, body) =>
      getData(
        api.PATCH('/admin/notifications/{notification_id}', {
          params: { path: { notification_id: id } },
          body,
        }),
      ),
  };
}
