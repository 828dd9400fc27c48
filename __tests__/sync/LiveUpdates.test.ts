import EventSource from 'react-native-sse';

import { SessionManager } from '../../src/session/SessionManager';
import type { UserSession } from '../../src/session/UserSession';
import { LiveUpdates, POLL_INTERVAL_MS } from '../../src/sync/LiveUpdates';
import { FAIR_ID } from '../support/factories';
import type { FakeApi } from '../support/FakeApi';
import { createSignedInServices } from '../support/testServices';

jest.mock('react-native-sse');

let api: FakeApi;
let manager: SessionManager;
let session: UserSession;
let liveUpdates: LiveUpdates;

beforeEach(async () => {
  jest.mocked(EventSource).mockClear();
  const services = await createSignedInServices();
  api = services.api;
  api.announce({});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  manager = new SessionManager(services);
  await manager.start();
  session = manager.getSession()!;
  liveUpdates = new LiveUpdates(session, FAIR_ID);
  liveUpdates.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  liveUpdates.stop();
  jest.useRealTimers();
  await manager.stop();
});

test('polls every 30 seconds', async () => {
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.requests).toHaveLength(2);
});

test('does not poll after it is stopped', async () => {
  api.requests.length = 0;

  liveUpdates.stop();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(api.requests).toHaveLength(0);
});

test('keeps the stream while polls succeed', async () => {
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(EventSource).toHaveBeenCalledTimes(1);
});

test('replaces the stream after a failed poll', async () => {
  api.on('GET /notifications', { status: 503 });
  await session.syncEngine.poll();
  api.announce({});

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(EventSource).toHaveBeenCalledTimes(2);
});

test('closes the stream when it is stopped', () => {
  liveUpdates.stop();

  expect(jest.mocked(EventSource).mock.instances[0]!.close).toHaveBeenCalled();
});
