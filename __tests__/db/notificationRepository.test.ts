import type { Notification } from '../../src/api/types';
import type { Database } from '../../src/db/database';
import {
  markNotificationsRead,
  storeNotificationDelta,
} from '../../src/db/notificationRepository';
import { notifications } from '../../src/db/schema';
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

test('only notifications that were not stored before are returned', async () => {
  await storeSnapshot(['first']);

  expect(await storeSnapshot(['first', 'second'])).toMatchObject([
    { id: 'second' },
  ]);
});

test('a notification that is delivered again stays read', async () => {
  await storeSnapshot(['first']);
  await database.runInTransaction(transaction =>
    markNotificationsRead(transaction, ['first']),
  );

  await storeSnapshot(['first']);

  expect(await database.reader.select().from(notifications)).toMatchObject([
    { isRead: true },
  ]);
});
