import type { Account } from '../../dev/backend/BackendClient';
import { getAccount, updateProfile } from '../../src/db/accountRepository';
import { discardReplacedTexts } from '../../src/db/replacedTexts';
import { exhibitors } from '../../src/db/schema';
import { listVisits, updateVisit } from '../../src/db/visitRepository';
import { createFairWithExhibitors, type FairFixture } from './support/backend';
import {
  type DedicatedBackend,
  startDedicatedBackend,
} from './support/dedicatedBackend';
import { TestDevice } from './support/TestDevice';

const RESTORED_TABLES = [
  'note',
  'favorite',
  'visit',
  'seeker_profile',
  'revision_counter',
];

let server: DedicatedBackend;
let fixture: FairFixture;
let account: Account;
let device: TestDevice;

beforeAll(async () => {
  server = await startDedicatedBackend();
});

afterAll(() => server.stop());

beforeEach(async () => {
  fixture = await createFairWithExhibitors(server.client);
  account = await server.client.createSeeker();
  device = await TestDevice.signIn(account, fixture.fair, server.client);
});

async function createBackup() {
  await server.postgres.query('create table backup_user as table user_account');
  for (const table of RESTORED_TABLES) {
    await server.postgres.query(
      `create table backup_${table} as table ${table}`,
    );
  }
}

async function restoreBackup() {
  // Deleting the users would cascade to the tables that are not restored.
  await server.postgres.query(`
    update user_account set field_updated_at = backup_user.field_updated_at
    from backup_user where backup_user.id = user_account.id;
    drop table backup_user;
  `);
  for (const table of RESTORED_TABLES) {
    await server.postgres.query(`delete from ${table}`);
    await server.postgres.query(`insert into ${table} table backup_${table}`);
    await server.postgres.query(`drop table backup_${table}`);
  }
  await server.rotateEpoch();
}

test('a device sends back the rows that the backup lacks', async () => {
  const exhibitorId = fixture.cedar.id;
  await createBackup();
  await device.editNote(exhibitorId, 'After the backup');
  await device.setFavorite(exhibitorId, true);
  await device.write(updateVisit, { exhibitorId, isVisited: true });
  await device.sync();
  await restoreBackup();

  await device.sync();

  const newDevice = await TestDevice.signIn(
    account,
    fixture.fair,
    server.client,
  );
  expect(await newDevice.getNote(exhibitorId)).toMatchObject({
    text: 'After the backup',
  });
  expect(await newDevice.isFavorite(exhibitorId)).toBe(true);
  expect(await listVisits(newDevice.reader, [exhibitorId])).toMatchObject([
    { isVisited: true },
  ]);
});

test('a note that the backup lacks is kept when another device edits the restored one', async () => {
  const exhibitorId = fixture.cedar.id;
  await device.editNote(exhibitorId, 'Backed up');
  await device.sync();
  await createBackup();
  await device.editNote(exhibitorId, 'Only on this device');
  await device.sync();
  device.proxy.fault = 'reset';
  await restoreBackup();
  const newDevice = await TestDevice.signIn(
    account,
    fixture.fair,
    server.client,
  );
  await newDevice.editNote(exhibitorId, 'After the restore');
  await newDevice.sync();

  device.proxy.fault = 'none';
  await device.sync();

  expect(await device.getNote(exhibitorId)).toMatchObject({
    text: 'After the restore',
    replacedTexts: ['Only on this device'],
  });
});

test('a device sends back a profile edit that the backup lacks', async () => {
  const edit = { profile: { certArea: 'Biology' } };
  await createBackup();
  await device.write(updateProfile, edit);
  await device.sync();
  await restoreBackup();

  await device.sync();

  const { data } = await server.client
    .createUserClient(account.token)
    .GET('/me');
  expect(data).toMatchObject(edit);
});

test('a seeker whose account the backup lacks keeps their role, profile and code', async () => {
  const edit = { displayName: 'Maya Ortiz', profile: { certArea: 'Biology' } };
  await device.write(updateProfile, edit);
  await device.sync();
  await server.postgres.query('delete from user_account where id = $1', [
    account.user.id,
  ]);
  await server.rotateEpoch();

  await device.sync();

  const { data } = await server.client
    .createUserClient(account.token)
    .GET('/me');
  expect(data).toMatchObject({ ...edit, role: 'seeker' });
  expect(data!.profile!.profileCode).toBe(account.user.profile!.profileCode);
  expect(await getAccount(device.reader)).toEqual(data);
});

test('a snapshot removes an exhibitor that the backup lacks', async () => {
  await server.postgres.query('delete from exhibitor where id = $1', [
    fixture.cedar.id,
  ]);
  await server.rotateEpoch();

  await device.sync();

  expect(await device.reader.select().from(exhibitors)).toMatchObject([
    { id: fixture.lakeview.id },
  ]);
});

test('a pull that is retried across a restore does not replace a newer note', async () => {
  const exhibitorId = fixture.cedar.id;
  await device.editNote(exhibitorId, 'Backed up');
  await device.sync();
  await createBackup();
  await device.editNote(exhibitorId, 'After the backup');
  await device.sync();
  await device.editNote(fixture.lakeview.id, 'Changes the revision');
  await device.waitForEmptyOutbox();
  device.proxy.interceptResponse('GET /notifications', restoreBackup);
  await device.attemptSync();

  await device.sync();

  expect(await device.getNote(exhibitorId)).toMatchObject({
    text: 'After the backup',
  });
});

test('a device sends back the replaced texts that the backup lacks', async () => {
  const exhibitorId = fixture.cedar.id;
  await createBackup();
  await server.client.putNote(account, exhibitorId, 'Lost a conflict');
  await device.editNote(exhibitorId, 'Won');
  await device.sync();
  await restoreBackup();

  await device.sync();

  const { data } = await server.client
    .createUserClient(account.token)
    .GET('/notes');
  expect(data!.items).toMatchObject([
    { text: 'Won', replacedTexts: ['Lost a conflict'] },
  ]);
});

describe('a note that is pushed before the first poll after a restore', () => {
  let exhibitorId: string;

  beforeEach(async () => {
    exhibitorId = fixture.cedar.id;
    await device.editNote(exhibitorId, 'Backed up');
    await device.sync();
    await createBackup();
    await server.client.putNote(account, exhibitorId, 'Lost a conflict');
    await device.editNote(exhibitorId, 'Won');
    await device.sync();
    await restoreBackup();
  });

  test('keeps its replaced texts', async () => {
    await device.editNote(exhibitorId, 'Won, and edited');
    await device.waitForEmptyOutbox();

    const note = await device.getNote(exhibitorId);
    expect(note!.replacedTexts).toContain('Lost a conflict');
  });

  test('keeps its text when the push only discards a replaced one', async () => {
    await device.write(discardReplacedTexts, {
      exhibitorId,
      texts: ['Lost a conflict'],
    });
    await device.waitForEmptyOutbox();

    expect(await device.getNote(exhibitorId)).toMatchObject({ text: 'Won' });
  });
});
