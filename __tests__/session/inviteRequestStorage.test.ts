import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import type { InviteRequest } from '../../src/api/types';
import {
  deleteInviteRequests,
  readInviteRequests,
  writeInviteRequests,
} from '../../src/session/inviteRequestStorage';

const request: InviteRequest = {
  id: 'request-1',
  status: 'pending',
  email: 'dana@example.org',
  organization: 'Cedar Ridge ISD',
  fairName: 'Spring Teacher Fair',
};

async function createStoreWithRequest(userId: string | undefined) {
  const store = new FakeKeyValueStore();
  await writeInviteRequests(store, userId, [request]);
  return store;
}

test.each([
  ['another account', 'maya'],
  ['a signed-out user', undefined],
])("hides an account's request from %s", async (_, viewerId) => {
  const store = await createStoreWithRequest('dana');

  expect(await readInviteRequests(store, viewerId)).toEqual([]);
});

test('reads the single request that the first release stored', async () => {
  const store = new FakeKeyValueStore();
  await store.setItem('inviteRequest', JSON.stringify(request));

  expect(await readInviteRequests(store, undefined)).toEqual([request]);
});

test.each([
  ['signed in', 'dana'],
  ['signed out', undefined],
])('deletes a request that the user made %s', async (_, requesterId) => {
  const store = await createStoreWithRequest(requesterId);

  await deleteInviteRequests(store, 'dana');

  expect(await readInviteRequests(store, requesterId)).toEqual([]);
});
