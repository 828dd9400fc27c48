import { hasErrorCode } from '../api/ApiError';
import { fetchNotificationDelta } from '../api/notificationsApi';
import {
  getNotificationCursor,
  storeNotificationDelta,
} from '../db/notificationRepository';
import type { Announcement } from './engine/syncResource';
import { recoverAccount } from './resources/account';
import type { SyncContext } from './syncContext';

async function pollActiveFair(context: SyncContext): Promise<Announcement> {
  const { activeFair, apiClient, database } = context;
  const fairId = activeFair.getFair()?.id;
  if (fairId === undefined) {
    return fetchNotificationDelta(apiClient);
  }
  const since = await getNotificationCursor(database.reader, fairId);
  try {
    const delta = await fetchNotificationDelta(apiClient, fairId, since);
    await database.runInTransaction(transaction =>
      storeNotificationDelta(transaction, fairId, delta),
    );
    return delta;
  } catch (error) {
    if (!hasErrorCode(error, 'fair_not_found')) {
      throw error;
    }
    await activeFair.clearUnpublished(fairId);
    return pollActiveFair(context);
  }
}

/** The poll. It also stores the active fair's notifications, which come with it. */
export async function fetchAnnouncement(
  context: SyncContext,
): Promise<Announcement> {
  try {
    return await pollActiveFair(context);
  } catch (error) {
    if (!hasErrorCode(error, 'account_missing')) {
      throw error;
    }
    await recoverAccount(context);
    return pollActiveFair(context);
  }
}
