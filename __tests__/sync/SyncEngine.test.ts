import { setFavorite } from '../../src/db/favoriteRepository';
import { SessionManager } from '../../src/session/SessionManager';
import type { UserSession } from '../../src/session/UserSession';
import { buildSnapshot, buildUser } from '../support/factories';
import { buildToken, createSignedInServices } from '../support/testServices';

const user = buildUser();

let services: Awaited<ReturnType<typeof createSignedInServices>>;
let manager: SessionManager;
let session: UserSession;

/** Starts a session whose first sync has failed for lack of a connection. */
beforeEach(async () => {
  services = await createSignedInServices({ user, fair: null });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  manager = new SessionManager(services);
  await manager.start();
  session = manager.getSession()!;
  await jest.advanceTimersByTimeAsync(0);
  services.api.requests.length = 0;
});

afterEach(async () => {
  jest.useRealTimers();
  await manager.stop();
});

function acceptRequests() {
  const { api } = services;
  api.on('POST /auth/refresh', { body: { token: buildToken(user), user } });
  api.on('GET /me', { body: user });
  api.on('GET /fairs', { body: [] });
  for (const path of ['/favorites', '/notes', '/visits']) {
    api.on(`GET ${path}`, {
      body: { ...buildSnapshot([]), isSnapshot: false },
    });
  }
  api.on('PUT /favorites', ({ body }) => ({
    body: {
      results: body.items.map(item => ({
        id: item.exhibitorId,
        status: 'accepted',
        item,
      })),
    },
  }));
}

function countRequests(route: string) {
  return services.api.requests.filter(request => request.route === route)
    .length;
}

async function writeFavorite(exhibitorId: string) {
  await session.database.runInTransaction(transaction =>
    setFavorite(transaction, { exhibitorId, isFavorite: true }, session.clock),
  );
  await jest.advanceTimersByTimeAsync(0);
}

test('no timer runs in the background', async () => {
  await writeFavorite('first');

  session.syncEngine.setForeground(false);
  await writeFavorite('second');

  expect(jest.getTimerCount()).toBe(0);
});

test('returning to the foreground syncs', async () => {
  session.syncEngine.setForeground(false);
  acceptRequests();

  session.syncEngine.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('GET /notes')).toBe(1);
});

test('reconnecting syncs before the backoff has elapsed', async () => {
  services.networkMonitor.setConnected(false);
  acceptRequests();

  services.networkMonitor.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('GET /notes')).toBe(1);
});

test('a response to any other request syncs before the backoff has elapsed', async () => {
  acceptRequests();

  await session.apiClient.get('/fairs');
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('GET /notes')).toBe(1);
});

test('a sync in which only some requests fail waits for the backoff', async () => {
  services.api.on('POST /auth/refresh', {
    body: { token: buildToken(user), user },
  });
  services.api.on('GET /me', { body: user });

  await session.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(500);

  expect(countRequests('GET /notes')).toBe(1);
});

describe('when only the account request fails', () => {
  const body = { errorCode: 'internal_error', detail: 'The server failed.' };

  beforeEach(() => {
    acceptRequests();
    services.api.on('POST /auth/refresh', { status: 500, body });
  });

  test('a write is still pushed', async () => {
    await writeFavorite('first');

    expect(countRequests('PUT /favorites')).toBe(1);
  });

  test('the fairs are still pulled', async () => {
    await session.syncEngine.sync();

    expect(countRequests('GET /fairs')).toBe(1);
  });

  test('the favorites, whose cursor reveals a restore, are not pulled', async () => {
    await session.syncEngine.sync();

    expect(countRequests('GET /favorites')).toBe(0);
  });

  test('the sync reports the failure', async () => {
    const { error } = await session.syncEngine.sync();

    expect(error).toMatchObject({ status: 500 });
  });
});

test('a sync sends one request to an unavailable server', async () => {
  const body = { errorCode: 'unavailable', detail: 'Try again.' };
  services.api.on('POST /auth/refresh', { status: 503, body });

  await session.syncEngine.sync();

  expect(services.api.requests).toHaveLength(1);
});

test('rapid writes share a push', async () => {
  acceptRequests();

  for (const exhibitorId of ['first', 'second', 'third', 'fourth']) {
    await writeFavorite(exhibitorId);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(countRequests('PUT /favorites')).toBe(2);
});

test('a deferred push is sent when the app goes to the background', async () => {
  acceptRequests();
  await writeFavorite('first');
  await writeFavorite('second');

  session.syncEngine.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('PUT /favorites')).toBe(2);
});
