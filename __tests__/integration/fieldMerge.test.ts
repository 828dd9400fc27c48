import type { Account } from '../../dev/backend/BackendClient';
import { getAccount, updateProfile } from '../../src/db/accountRepository';
import {
  listNotifications,
  markNotificationsRead,
} from '../../src/db/notificationRepository';
import { listVisits, updateVisit } from '../../src/db/visitRepository';
import { backend, type FairFixture } from './support/backend';
import { setUpSeeker } from './support/setUpSeeker';
import { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let account: Account;
let device: TestDevice;
let staleDevice: TestDevice;

beforeEach(async () => {
  ({ fixture, account, device } = await setUpSeeker({
    profile: { certArea: 'Art' },
  }));
  staleDevice = await TestDevice.signIn(account, fixture.fair);
});

async function syncDevices() {
  for (const nextDevice of [device, staleDevice, device]) {
    await nextDevice.reconnect();
  }
}

test("a stale phone that saves a name keeps the other phone's profile", async () => {
  const profile = {
    certArea: 'Biology',
    gradePrefs: ['Middle' as const],
    resumeUrl: 'https://example.org/resume',
  };
  await device.write(updateProfile, { profile });
  await device.sync();

  await staleDevice.write(updateProfile, { displayName: 'Maya Ortiz' });
  await syncDevices();

  for (const { reader } of [device, staleDevice]) {
    expect(await getAccount(reader)).toMatchObject({
      displayName: 'Maya Ortiz',
      profile,
    });
  }
});

test('Visited on a stale phone keeps Followed up from another', async () => {
  const exhibitorId = fixture.cedar.id;
  await device.write(updateVisit, { exhibitorId, isFollowedUp: true });
  await device.sync();

  await staleDevice.write(updateVisit, { exhibitorId, isVisited: true });
  await syncDevices();

  expect(await listVisits(device.reader, [exhibitorId])).toMatchObject([
    { isVisited: true, isFollowedUp: true },
  ]);
});

test('saving an unchanged profile queues nothing', async () => {
  device.proxy.fault = 'reset';

  await device.write(updateProfile, { profile: { certArea: 'Art' } });

  expect(await device.countUnsentItems()).toBe(0);
});

test('a notification that was read on one phone is read on the other', async () => {
  const { data: notification } = await backend.admin.POST(
    '/admin/fairs/{fair_id}/notifications',
    {
      params: { path: { fair_id: fixture.fair.id } },
      body: { title: 'Lunch', body: 'At noon.' },
    },
  );

  await device.write(markNotificationsRead, [notification!.id]);
  await syncDevices();

  expect(
    await listNotifications(staleDevice.reader, fixture.fair.id),
  ).toMatchObject([{ isRead: true }]);
});
