import { randomUUID } from 'node:crypto';

import type { Account } from '../../dev/backend/BackendClient';
import { getAccount, updateProfile } from '../../src/db/accountRepository';
import { listVisits, updateVisit } from '../../src/db/visitRepository';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
  fetchServerNotes,
} from './support/backend';
import { setUpSeeker } from './support/setUpSeeker';
import { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let account: Account;
let device: TestDevice;

beforeEach(async () => {
  ({ fixture, account, device } = await setUpSeeker());
});

test('writes made offline survive a restart and reach a second device', async () => {
  const exhibitorId = fixture.cedar.id;
  device.proxy.fault = 'reset';
  await device.editNote(exhibitorId, 'Línea 1\n李明 🍎');
  await device.setFavorite(exhibitorId, true);
  await device.write(updateVisit, { exhibitorId, isVisited: true });
  await device.restart();

  await device.reconnect();

  const secondDevice = await TestDevice.signIn(account);
  expect(await secondDevice.getNote(exhibitorId)).toMatchObject({
    text: 'Línea 1\n李明 🍎',
  });
  expect(await secondDevice.isFavorite(exhibitorId)).toBe(true);
  expect(await listVisits(secondDevice.reader, [exhibitorId])).toMatchObject([
    { isVisited: true },
  ]);
});

test('a write is pushed with no explicit sync and no pull', async () => {
  device.proxy.routes.length = 0;

  await device.setFavorite(fixture.cedar.id, true);

  await device.waitForEmptyOutbox();
  expect(device.proxy.routes).toEqual(['PUT /favorites']);
});

test('a profile edit made offline reaches a second device', async () => {
  const edit = { displayName: 'José Nguyễn', profile: { certArea: 'Biology' } };
  device.proxy.fault = 'reset';
  await device.write(updateProfile, edit);

  await device.reconnect();

  const secondDevice = await TestDevice.signIn(account);
  expect(await getAccount(secondDevice.reader)).toMatchObject(edit);
});

test("a device takes another device's profile edit", async () => {
  const secondDevice = await TestDevice.signIn(account);
  await secondDevice.write(updateProfile, { displayName: 'José Nguyễn' });
  await secondDevice.sync();

  await device.sync();

  expect(await getAccount(device.reader)).toMatchObject({
    displayName: 'José Nguyễn',
  });
});

test('a rejected profile edit is not replaced by a pull', async () => {
  const edit = { profile: { resumeUrl: 'not a link' } };

  await device.write(updateProfile, edit);
  await device.sync();

  expect(await device.countUnsentItems()).toBe(1);
  expect(await getAccount(device.reader)).toMatchObject(edit);
});

test('a note edited while its push is in flight is pushed again with no conflict', async () => {
  const exhibitorId = fixture.cedar.id;
  device.proxy.interceptResponse(`PUT /notes/${exhibitorId}`, () =>
    device.editNote(exhibitorId, 'second'),
  );

  await device.editNote(exhibitorId, 'first');

  await device.waitForEmptyOutbox();
  expect(await device.getNote(exhibitorId)).toMatchObject({ text: 'second' });
  expect(await fetchServerNotes(account.token)).toMatchObject([
    { text: 'second', replacedTexts: [] },
  ]);
});

describe('a rejected note', () => {
  const overlongText = 'x'.repeat(4001);

  beforeEach(() => device.editNote(fixture.cedar.id, overlongText));

  test("keeps its text and the server's message", async () => {
    await device.sync();

    expect(await device.getNote(fixture.cedar.id)).toMatchObject({
      text: overlongText,
      syncState: {
        status: 'rejected',
        message: expect.stringMatching(/4,?000/),
      },
    });
  });

  test('blocks no other note', async () => {
    await device.editNote(fixture.lakeview.id, 'valid');
    await device.sync();

    expect(await fetchServerNotes(account.token)).toMatchObject([
      { text: 'valid' },
    ]);
  });

  test('is pushed again after it is corrected', async () => {
    await device.sync();

    await device.editNote(fixture.cedar.id, 'corrected');
    await device.sync();

    expect(await fetchServerNotes(account.token)).toMatchObject([
      { text: 'corrected' },
    ]);
  });
});

test('a rejected favorite blocks no other item of its batch', async () => {
  device.proxy.fault = 'reset';
  await device.setFavorite(randomUUID(), true);
  await device.setFavorite(fixture.cedar.id, true);

  await device.reconnect();

  const { data } = await backend
    .createUserClient(account.token)
    .GET('/favorites');
  expect(data!.items).toMatchObject([{ exhibitorId: fixture.cedar.id }]);
});

describe('with an exhibitor that the server does not have', () => {
  const exhibitorId = randomUUID();

  test('a favorite and a visit do not stay unsent', async () => {
    await device.setFavorite(exhibitorId, true);
    await device.write(updateVisit, { exhibitorId, isVisited: true });

    await device.sync();

    expect(await device.countUnsentItems()).toBe(0);
  });

  test('a note stays unsent', async () => {
    await device.editNote(exhibitorId, 'The only copy');

    await device.sync();

    expect(await device.countUnsentItems()).toBe(1);
  });

  test('a cleared note does not stay unsent', async () => {
    await device.editNote(exhibitorId, 'The only copy');
    await device.sync();
    await device.editNote(exhibitorId, '');

    await device.sync();

    expect(await device.countUnsentItems()).toBe(0);
  });
});

test('an outbox larger than the batch limit is accepted in full', async () => {
  const fair = await backend.createFair();
  const rows = Array.from({ length: 250 }, (_, index) => ({
    name: `District ${index}`,
  }));
  device.proxy.fault = 'reset';
  for (const exhibitor of await backend.importExhibitors(fair.id, rows)) {
    await device.setFavorite(exhibitor.id, true);
  }

  await device.reconnect();

  const { data } = await backend
    .createUserClient(account.token)
    .GET('/favorites');
  expect(data!.items).toHaveLength(250);
});

test.each([
  [
    'its exhibitor is withdrawn',
    ({ cedar }: FairFixture) => backend.withdrawExhibitor(cedar.id),
  ],
  [
    'its fair is unpublished',
    ({ fair }: FairFixture) => backend.unpublishFair(fair.id),
  ],
])('a queued note is accepted after %s', async (_, removeContent) => {
  const removedFixture = await createFairWithExhibitors();
  await device.session.selectFair(removedFixture.fair);
  await device.sync();
  device.proxy.fault = 'reset';
  await device.editNote(removedFixture.cedar.id, 'Ask about housing');
  await removeContent(removedFixture);

  await device.reconnect();

  const secondDevice = await TestDevice.signIn(account);
  const expectedNote = {
    text: 'Ask about housing',
    exhibitor: { name: 'Cedar Ridge ISD' },
    syncState: { status: 'synced' },
  };
  expect(await device.getNote(removedFixture.cedar.id)).toMatchObject(
    expectedNote,
  );
  expect(await secondDevice.getNote(removedFixture.cedar.id)).toMatchObject(
    expectedNote,
  );
});
