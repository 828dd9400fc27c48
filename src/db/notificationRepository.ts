import { eq, inArray } from 'drizzle-orm';

import type { Delta, Notification } from '../api/types';
import { deleteRows, upsertRows } from './bulkWrites';
import { getCursor, setCursor } from './cursorRepository';
import type { Reader, Transaction } from './database';
import { notifications } from './schema';

function buildCursorKey(fairId: string): string {
  return `notifications:${fairId}`;
}

export function getNotificationCursor(
  reader: Reader,
  fairId: string,
): Promise<string | undefined> {
  return getCursor(reader, buildCursorKey(fairId));
}

/** Keeps the read state of stored rows, and returns the new notifications. */
export async function storeNotificationDelta(
  transaction: Transaction,
  fairId: string,
  delta: Delta<Notification>,
): Promise<Notification[]> {
  const isOfFair = eq(notifications.fairId, fairId);
  const storedRows = await transaction
    .select()
    .from(notifications)
    .where(isOfFair);
  const isReadById = new Map(storedRows.map(row => [row.id, row.isRead]));
  if (delta.isSnapshot) {
    await transaction.delete(notifications).where(isOfFair);
  }
  await deleteRows(
    transaction,
    notifications,
    notifications.id,
    delta.deletedIds,
  );
  await upsertRows(
    transaction,
    notifications,
    notifications.id,
    delta.items.map(item => ({
      ...item,
      isRead: isReadById.get(item.id) ?? false,
    })),
  );
  await setCursor(transaction, buildCursorKey(fairId), delta.cursor);
  return delta.items.filter(item => !isReadById.has(item.id));
}

export async function markNotificationsRead(
  transaction: Transaction,
  notificationIds: string[],
): Promise<void> {
  await transaction
    .update(notifications)
    .set({ isRead: true })
    .where(inArray(notifications.id, notificationIds));
}
