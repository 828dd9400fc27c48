import type { Notification } from '../../src/api/types';
import type { Database } from '../../src/db/database';
import {
  listNotifications,
  markNotificationsRead,
  storeNotificationDelta,
} from '../../src/db/notificationRepository';
import { BASE_TIMESTAMP, buildSnapshot, FAIR_ID } from '../support/factories';
import { openTestDatabase } from '../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function storeSnapshot(ids: string[]) {
  const items = ids.map((id): Notification => ({
    id,
    fairId: FAIR_ID,
    title: 'Doors are open',
    body: '',
    targetType: 'none',
    targetId: null,
    sentAt: BASE_TIMESTAMP,
  }));
  return database.runInTransaction(transaction =>
    storeNotificationDelta(transaction, FAIR_ID, buildSnapshot(items)),
  );
}

test('a notification that is delivered again stays read', async () => {
  await storeSnapshot(['first']);
  await database.runInTransaction(transaction =>
    markNotificationsRead(transaction, ['first']),
  );

  await storeSnapshot(['first']);

  expect(await listNotifications(database.reader, FAIR_ID)).toMatchObject([
    { isRead: true },
  ]);
});
