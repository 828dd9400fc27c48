import { Client } from 'pg';

import type { Account } from '../../dev/backend/BackendClient';
import { waitUntil } from '../../dev/waitUntil';
import { REQUEST_TIMEOUT_MS } from '../../src/api/apiClient';
import { isConnectionError } from '../../src/api/ApiError';
import { exhibitors } from '../../src/db/schema';
import { backend, type FairFixture, fetchServerNotes } from './support/backend';
import { setUpSeeker } from './support/setUpSeeker';
import type { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let account: Account;
let device: TestDevice;

beforeEach(async () => {
  ({ fixture, account, device } = await setUpSeeker());
});

test('a write whose response is lost after the commit is stored once', async () => {
  device.proxy.fault = 'lostResponse';
  await device.editNote(fixture.cedar.id, 'Committed');
  await device.attemptSync();
  const committedNotes = await fetchServerNotes(account.token);
  expect(committedNotes).toMatchObject([{ text: 'Committed' }]);
  expect(await device.countUnsentItems()).toBe(1);

  await device.reconnect();

  expect(await fetchServerNotes(account.token)).toEqual(committedNotes);
  expect(await device.countUnsentItems()).toBe(0);
});

test.each(['captivePortal', 'serverError', 'reset'] as const)(
  'a write stays pending during the fault %s',
  async fault => {
    device.proxy.fault = fault;
    await device.editNote(fixture.cedar.id, 'Pending');

    await device.attemptSync();

    expect(await device.getNote(fixture.cedar.id)).toMatchObject({
      syncState: { status: 'pending' },
    });
  },
);

describe('a captive portal', () => {
  beforeEach(async () => {
    device.proxy.fault = 'captivePortal';
    await device.attemptSync();
  });

  test('counts as offline', () => {
    expect(device.isOffline).toBe(true);
  });

  test('leaves the cache unchanged', async () => {
    expect(await device.reader.$count(exhibitors)).toBe(2);
  });

  test('leaves the clock unchanged', () => {
    const clockErrorMs = device.session.clock.getTime() - Date.now();

    expect(Math.abs(clockErrorMs)).toBeLessThan(60_000);
  });
});

test('a server that never answers counts as offline after the timeout', async () => {
  device.proxy.fault = 'noResponse';
  const startTime = Date.now();

  const error = await device.attemptSync();

  expect(isConnectionError(error)).toBe(true);
  expect(device.isOffline).toBe(true);
  expect(Date.now() - startTime).toBeLessThan(2 * REQUEST_TIMEOUT_MS);
});

test('a start and a write do not wait for a server that never answers', async () => {
  device.proxy.fault = 'noResponse';

  await device.restart();
  await device.editNote(fixture.cedar.id, 'Saved locally');

  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'Saved locally',
  });
  // No request has timed out yet.
  expect(device.isOffline).toBe(false);
});

test('a failed sync is retried with no trigger', async () => {
  device.proxy.fault = 'reset';
  await device.editNote(fixture.cedar.id, 'Retried');
  await device.attemptSync();

  device.proxy.fault = 'none';

  await device.waitForEmptyOutbox();
  expect(device.isOffline).toBe(false);
});

test('a pull loses no row that commits after a later write has started', async () => {
  await backend.putNote(account, fixture.cedar.id, 'initial');
  // The row lock stalls the first write after it has taken its revision.
  const postgres = new Client(backend.connection.databaseUrl);
  await postgres.connect();
  await postgres.query('begin');
  await postgres.query('select from note where user_id = $1 for update', [
    account.user.id,
  ]);
  const stalledWrite = backend.putNote(account, fixture.cedar.id, 'stalled');
  await waitUntil('the first write to wait for the lock', async () => {
    const { rowCount } = await postgres.query(
      'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount! > 0;
  });
  const laterWrite = backend.putNote(account, fixture.lakeview.id, 'later');
  await device.sync();
  await postgres.end();
  await Promise.all([stalledWrite, laterWrite]);

  await device.sync();

  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'stalled',
  });
  expect(await device.getNote(fixture.lakeview.id)).toMatchObject({
    text: 'later',
  });
});

test('a request that fails after the network has recovered does not count as offline', async () => {
  device.proxy.fault = 'noResponse';
  device.proxy.routes.length = 0;
  const stalledRequest = device.session.apiClient
    .get('/me', { timeout: 3_000 })
    .catch(error => error);
  await waitUntil(
    'the request to stall',
    async () => device.proxy.routes.length > 0,
  );

  await device.reconnect();

  expect(isConnectionError(await stalledRequest)).toBe(true);
  expect(device.isOffline).toBe(false);
});
