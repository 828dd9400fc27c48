import { desc, eq } from 'drizzle-orm';

import type { Delta, Notification, NotificationRead } from '../api/types';
import { deleteRows, upsertRows } from './bulkWrites';
import { getCursor, setCursor } from './cursorRepository';
import type { Reader, Transaction } from './database';
import { enqueueWrites } from './outboxRepository';
import { notificationReads, notifications } from './schema';

export type StoredNotification = typeof notifications.$inferSelect & {
  isRead: boolean;
};

function buildCursorKey(fairId: string): string {
  return `notifications:${fairId}`;
}

export function getNotificationCursor(
  reader: Reader,
  fairId: string,
): Promise<string | undefined> {
  return getCursor(reader, buildCursorKey(fairId));
}

export async function storeNotificationDelta(
  transaction: Transaction,
  fairId: string,
  delta: Delta<Notification>,
): Promise<void> {
  // Most polls and events carry no notification, and need not reload any query.
  if (
    !delta.isSnapshot &&
    delta.cursor === (await getNotificationCursor(transaction, fairId))
  ) {
    return;
  }
  if (delta.isSnapshot) {
    await transaction
      .delete(notifications)
      .where(eq(notifications.fairId, fairId));
  }
  await deleteRows(
    transaction,
    notifications,
    notifications.id,
    delta.deletedIds,
  );
  await upsertRows(transaction, notifications, notifications.id, delta.items);
  await setCursor(transaction, buildCursorKey(fairId), delta.cursor);
}

/** Returns the fair's notifications, newest first. */
export async function listNotifications(
  reader: Reader,
  fairId: string,
): Promise<StoredNotification[]> {
  const rows = await reader
    .select({ notification: notifications, read: notificationReads })
    .from(notifications)
    .leftJoin(
      notificationReads,
      eq(notificationReads.notificationId, notifications.id),
    )
    .where(eq(notifications.fairId, fairId))
    .orderBy(desc(notifications.sentAt));
  return rows.map(row => ({ ...row.notification, isRead: row.read !== null }));
}

export function storeNotificationReads(
  transaction: Transaction,
  items: NotificationRead[],
): Promise<void> {
  return upsertRows(
    transaction,
    notificationReads,
    notificationReads.notificationId,
    items,
  );
}

export async function markNotificationsRead(
  transaction: Transaction,
  notificationIds: string[],
): Promise<void> {
  const insertedRows = await transaction
    .insert(notificationReads)
    .values(notificationIds.map(notificationId => ({ notificationId })))
    .onConflictDoNothing()
    .returning();
  await enqueueWrites(
    transaction,
    'notificationRead',
    insertedRows.map(row => row.notificationId),
  );
}
