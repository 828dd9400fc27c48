import { sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';

import type { Account } from '../../dev/backend/BackendClient';
import { buildUserUpdate, getAccount } from '../../src/db/accountRepository';
import { migrationScripts } from '../../src/db/migrationScripts';
import { openDatabase } from '../../src/db/openDatabase';
import { enqueueWrites } from '../../src/db/outboxRepository';
import { createSqliteDriver } from '../support/testDatabase';
import { backend } from './support/backend';

const FILE_NAME = 'stored.db';
const VERSION_0_1_0_SCRIPTS = migrationScripts.slice(0, 3);

const EMPTY_PROFILE = { certArea: '', gradePrefs: [], resumeUrl: null };
const FILLED_PROFILE = {
  certArea: 'Biology',
  gradePrefs: ['Middle' as const],
  resumeUrl: 'https://example.org/resume',
};

let account: Account;

beforeEach(async () => {
  account = await backend.createSeeker();
});

async function updateServerUser(body) {
  const client = backend.createUserClient(account.token);
  return (await client.PATCH('/me', { body })).data!;
}

/** The server's migration dates each stored value to the account's creation. */
function storeProfileFromBeforeUpgrade() {
  const { createdAt } = account.user;
  return updateServerUser({
    profile: FILLED_PROFILE,
    fieldUpdatedAt: {
      certArea: createdAt,
      gradePrefs: createdAt,
      resumeUrl: createdAt,
    },
  });
}

/** Upgrades a version 0.1.0 database with an empty profile, and returns the update that it sends. */
async function upgradeEmptyProfile({ isQueued }: { isQueued: boolean }) {
  const user = {
    ...omit(account.user, ['fieldUpdatedAt', 'revision']),
    profile: EMPTY_PROFILE,
  };
  const driver = await createSqliteDriver();
  const database = await openDatabase(driver, FILE_NAME, VERSION_0_1_0_SCRIPTS);
  await database.runInTransaction(async transaction => {
    await transaction.run(
      sql`insert into "account" values (${user.id}, ${JSON.stringify(user)})`,
    );
    await enqueueWrites(transaction, 'profile', isQueued ? [user.id] : []);
  });
  await database.close();
  const { reader } = await openDatabase(driver, FILE_NAME, migrationScripts);
  return buildUserUpdate(await getAccount(reader));
}

test('fields that were emptied offline under 0.1.0 are emptied on the server', async () => {
  expect(await storeProfileFromBeforeUpgrade()).toMatchObject({
    profile: FILLED_PROFILE,
  });
  const update = await upgradeEmptyProfile({ isQueued: true });

  const { profile } = await updateServerUser(update);

  expect(profile).toMatchObject(EMPTY_PROFILE);
});

test("queued empty fields keep what another phone saved after the server's upgrade", async () => {
  await updateServerUser({ profile: FILLED_PROFILE });
  const update = await upgradeEmptyProfile({ isQueued: true });

  const { profile } = await updateServerUser(update);

  expect(profile).toMatchObject(FILLED_PROFILE);
});

test('the empty fields of a profile that was not queued count as unedited', async () => {
  const update = await upgradeEmptyProfile({ isQueued: false });

  expect(update.fieldUpdatedAt).toEqual({});
});
