import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import {
  deleteInviteRequests,
  readInviteRequest,
  type StoredInviteRequest,
  writeInviteRequest,
} from '../../src/session/inviteRequestStorage';

const dana = { id: 'dana', email: 'dana@example.org' };
const maya = { id: 'maya', email: 'maya@example.org' };
const request: StoredInviteRequest = {
  id: 'request-1',
  status: 'pending',
  email: dana.email,
  organization: 'Cedar Ridge ISD',
  fairName: 'Spring Teacher Fair',
};

async function createStoreWithRequest(requester: typeof dana | null) {
  const store = new FakeKeyValueStore();
  await writeInviteRequest(store, requester, request);
  return store;
}

test.each([
  ['another account', maya],
  ['a signed-out user', null],
])("hides an account's request from %s", async (_, viewer) => {
  const store = await createStoreWithRequest(dana);

  expect(await readInviteRequest(store, viewer)).toBeNull();
});

test('shows a signed-out request to the account with its e-mail address', async () => {
  const store = await createStoreWithRequest(null);

  expect(await readInviteRequest(store, dana)).toEqual(request);
});

test('hides a signed-out request from an account with another address', async () => {
  const store = await createStoreWithRequest(null);

  expect(await readInviteRequest(store, maya)).toBeNull();
});

test.each([
  ['signed in', dana],
  ['signed out', null],
])('deletes a request that the user made %s', async (_, requester) => {
  const store = await createStoreWithRequest(requester);

  await deleteInviteRequests(store, dana);

  expect(await readInviteRequest(store, dana)).toBeNull();
});
