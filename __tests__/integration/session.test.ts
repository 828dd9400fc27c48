import type { Account } from '../../dev/backend/BackendClient';
import { waitUntil } from '../../dev/waitUntil';
import { redeemInvite } from '../../src/api/usersApi';
import { getAccount } from '../../src/db/accountRepository';
import { saveDraft } from '../../src/db/assessmentDraftRepository';
import { exhibitors } from '../../src/db/schema';
import { buildContent } from '../support/assessments';
import { assessCandidate } from './support/assessments';
import {
  backend,
  createExpiredToken,
  createTokenExpiringIn,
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

async function restartOfflineWithExpiredToken() {
  device.proxy.fault = 'reset';
  await device.services.tokenStore.setToken(createExpiredToken(account));
  await device.restart();
}

async function signOutWithQueuedNote() {
  device.proxy.fault = 'reset';
  await device.editNote(fixture.cedar.id, 'Unsent');
  await device.manager.signOut(device.session);
  device.proxy.fault = 'none';
}

function waitForSignOut() {
  return waitUntil(
    'the token to be cleared',
    async () => (await device.services.tokenStore.getToken()) === null,
  );
}

test.each([
  [1, 0],
  [25, 1],
])(
  'a start %i hours after sign-in refreshes the token %i times',
  async (ageHours, expectedCount) => {
    await device.services.tokenStore.setToken(
      createTokenExpiringIn(account, (30 * 24 - ageHours) * 3600),
    );
    const setToken = jest.spyOn(device.services.tokenStore, 'setToken');

    await device.restart();
    await device.sync();
    await device.sync();

    expect(setToken).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a start with an expired token and no connection opens the cached fair', async () => {
  await restartOfflineWithExpiredToken();

  await device.attemptSync();

  expect(device.session.activeFair.getFair()).toEqual(fixture.fair);
  expect(await device.reader.$count(exhibitors)).toBe(2);
});

test('the server refuses an expired token as expired', async () => {
  const client = backend.createUserClient(createExpiredToken(account));

  await expect(client.GET('/me')).rejects.toThrow('token_expired');
});

test('an expired token signs out once the API is reachable', async () => {
  await restartOfflineWithExpiredToken();

  device.proxy.fault = 'none';
  await device.attemptSync();

  await waitForSignOut();
  expect(device.manager.store.getState()).toEqual({
    status: 'signedOut',
    cause: { reason: 'expired', email: account.email },
  });
});

test('writes queued when the token expires arrive after the next sign-in', async () => {
  await restartOfflineWithExpiredToken();
  await device.editNote(fixture.cedar.id, 'Queued');
  device.proxy.fault = 'none';
  await device.attemptSync();
  await waitForSignOut();

  await device.signIn(account);
  await device.sync();

  expect(await fetchServerNotes(account.token)).toMatchObject([
    { text: 'Queued' },
  ]);
});

test('another account on the same device sees and sends nothing of the first', async () => {
  const otherAccount = await backend.createSeeker();
  await signOutWithQueuedNote();

  await device.signIn(otherAccount);
  await device.sync();

  expect(await device.getNote(fixture.cedar.id)).toBeNull();
  expect(device.session.activeFair.getFair()).toBeNull();
  expect(await fetchServerNotes(otherAccount.token)).toEqual([]);
  expect(await fetchServerNotes(account.token)).toEqual([]);
});

test('sign-out keeps unsent writes for the next sign-in', async () => {
  await signOutWithQueuedNote();

  await device.signIn(account);
  await device.sync();

  expect(await fetchServerNotes(account.token)).toMatchObject([
    { text: 'Unsent' },
  ]);
});

test('sign-out with an unsent note erases the synced ones from the file', async () => {
  await device.editNote(fixture.lakeview.id, 'Already on the server');
  await device.sync();

  await signOutWithQueuedNote();

  const [file] = device.services.databaseStorage.files.values();
  expect(Buffer.from(file!).includes('Unsent')).toBe(true);
  expect(Buffer.from(file!).includes('Already on the server')).toBe(false);
});

test("sign-out with a draft erases colleagues' assessments from the file", async () => {
  const { fair, cedar } = fixture;
  const [colleagueDevice, recruiterDevice] = [
    await TestDevice.signIn(await backend.createRecruiter(cedar), fair),
    await TestDevice.signIn(await backend.createRecruiter(cedar), fair),
  ];
  await assessCandidate(colleagueDevice, cedar, { comment: 'By a colleague' });
  await colleagueDevice.sync();
  await recruiterDevice.sync();
  await recruiterDevice.write(saveDraft, {
    id: 'draft',
    fairId: fair.id,
    exhibitorId: cedar.id,
    content: buildContent({ comment: 'Unfinished' }),
    baseContent: null,
  });

  await recruiterDevice.manager.signOut(recruiterDevice.session);

  const [file] = recruiterDevice.services.databaseStorage.files.values();
  expect(Buffer.from(file!).includes('Unfinished')).toBe(true);
  expect(Buffer.from(file!).includes('By a colleague')).toBe(false);
});

test('the rows that sign-out erased return at the next sign-in', async () => {
  await device.editNote(fixture.lakeview.id, 'Already on the server');
  await device.sync();
  await signOutWithQueuedNote();

  await device.signIn(account);
  await device.sync();

  expect(await device.getNote(fixture.lakeview.id)).toMatchObject({
    text: 'Already on the server',
  });
  expect(await device.reader.$count(exhibitors)).toBe(2);
});

test('sign-out deletes the database when everything is synced', async () => {
  await device.editNote(fixture.cedar.id, 'Synced');
  await device.sync();

  await device.manager.signOut(device.session);

  expect(device.services.databaseStorage.files.size).toBe(0);
  expect(await device.services.tokenStore.getToken()).toBeNull();
});

test('sign-out deletes exported files', async () => {
  const { fileStore } = device.services;
  await fileStore.writeExportFile('notes.csv', 'Private note');

  await device.manager.signOut(device.session);

  expect(fileStore.exportFiles.size).toBe(0);
});

test('a token with no database, as after a reinstallation, starts signed out', async () => {
  await device.manager.stop();
  device.services.databaseStorage.files.clear();

  await device.restart();

  expect(device.manager.store.getState().status).toBe('signedOut');
});

test('deleting the account erases the data of every device', async () => {
  const deletingDevice = await TestDevice.signIn(account);

  await deletingDevice.manager.deleteAccount(deletingDevice.session);
  await device.attemptSync();

  await waitForSignOut();
  expect(deletingDevice.services.databaseStorage.files.size).toBe(0);
  expect(device.services.databaseStorage.files.size).toBe(0);
});

test('a pull that started before a role change does not undo it', async () => {
  const inviteCode = await backend.createInviteCode(fixture.cedar);
  const { session } = device;
  await backend
    .createUserClient(account.token)
    .PATCH('/me', { body: { displayName: 'Changed elsewhere' } });
  device.proxy.interceptResponse('GET /me', async () => {
    await session.storeChangedUser(
      await redeemInvite(session.apiClient, { inviteCode }),
    );
    device.proxy.fault = 'reset';
  });

  await device.attemptSync();

  expect(await getAccount(device.reader)).toMatchObject({ role: 'recruiter' });
});
