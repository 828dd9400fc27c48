import type { Account } from '../../dev/backend/BackendClient';
import { waitUntil } from '../../dev/waitUntil';
import {
  readInviteRequests,
  writeInviteRequests,
} from '../../src/session/inviteRequestStorage';
import {
  backend,
  createExpiredToken,
  type FairFixture,
} from './support/backend';
import { setUpSeeker } from './support/setUpSeeker';
import type { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let account: Account;
let device: TestDevice;
let deviceToken: string;

beforeEach(async () => {
  ({ fixture, account, device } = await setUpSeeker());
  deviceToken = (await device.services.tokenStore.getToken())!;
});

async function signOutOffline() {
  device.services.networkMonitor.setConnected(false);
  device.proxy.fault = 'reset';
  await device.manager.signOut(device.session);
}

function waitUntilNoTokenIsStored() {
  const { tokenStore, endedTokenStore } = device.services;
  return waitUntil(
    'both token stores to be empty',
    async () =>
      !(await tokenStore.getToken()) && !(await endedTokenStore.getToken()),
  );
}

async function deleteAccountElsewhereAndRestart() {
  await backend.createUserClient(account.token).DELETE('/me');
  device.proxy.fault = 'none';
  await device.restart();
  await waitUntilNoTokenIsStored();
}

function fetchUser(token: string) {
  return backend.createUserClient(token).GET('/me');
}

test('sign-out ends the token of this phone only', async () => {
  await device.manager.signOut(device.session);

  await waitUntilNoTokenIsStored();
  await expect(fetchUser(deviceToken)).rejects.toThrow('token_invalid');
  expect((await fetchUser(account.token)).data?.email).toBe(account.email);
});

test('an offline sign-out ends the token on reconnection', async () => {
  await signOutOffline();

  device.proxy.fault = 'none';
  device.services.networkMonitor.setConnected(true);

  await waitUntilNoTokenIsStored();
  await expect(fetchUser(deviceToken)).rejects.toThrow('token_invalid');
});

test('an offline sign-out ends the token at the next start', async () => {
  await signOutOffline();

  device.proxy.fault = 'none';
  await device.restart();

  await waitUntilNoTokenIsStored();
  await expect(fetchUser(deviceToken)).rejects.toThrow('token_invalid');
});

test('unsent work kept at sign-out is erased once the account is deleted', async () => {
  device.proxy.fault = 'reset';
  await device.editNote(fixture.cedar.id, 'Unsent');
  await signOutOffline();
  expect(device.services.databaseStorage.files.size).toBe(1);

  await deleteAccountElsewhereAndRestart();

  expect(device.services.databaseStorage.files.size).toBe(0);
});

test('data kept after an expiry is erased once the account is deleted', async () => {
  await device.services.tokenStore.setToken(createExpiredToken(account));
  await device.restart();
  await waitUntil('the session to end', async () =>
    device.services.endedTokenStore.getToken(),
  );
  expect(device.services.databaseStorage.files.size).toBe(1);

  await deleteAccountElsewhereAndRestart();

  expect(device.services.databaseStorage.files.size).toBe(0);
});

test('a token that expired after the account was deleted erases the data', async () => {
  await device.manager.stop();
  await device.services.tokenStore.setToken(createExpiredToken(account));

  await deleteAccountElsewhereAndRestart();

  expect(device.services.databaseStorage.files.size).toBe(0);
});

test('sign-out removes a Skip The Line request made with another address', async () => {
  const { keyValueStore } = device.services;
  await writeInviteRequests(keyValueStore, undefined, [
    {
      id: 'request-1',
      status: 'pending',
      email: 'work@example.org',
      organization: 'Cedar Ridge',
      fairName: fixture.fair.name,
    },
  ]);

  await device.manager.signOut(device.session);

  expect(await readInviteRequests(keyValueStore, undefined)).toEqual([]);
});
