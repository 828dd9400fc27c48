import { listRevisions } from '../../src/db/cursorRepository';
import { setFavorite } from '../../src/db/favoriteRepository';
import { countUnsentItems } from '../../src/db/outboxRepository';
import { SessionManager } from '../../src/session/SessionManager';
import type { UserSession } from '../../src/session/UserSession';
import { buildSnapshot, EPOCH } from '../support/factories';
import type { FakeResponse } from '../support/FakeApi';
import { createSignedInServices } from '../support/testServices';

const SERVER_ERROR = {
  status: 500,
  body: { errorCode: 'internal_error', detail: 'The server failed.' },
};

let services: Awaited<ReturnType<typeof createSignedInServices>>;
let manager: SessionManager;
let session: UserSession;

/** Starts a session whose first sync has failed for lack of a connection. */
beforeEach(async () => {
  services = await createSignedInServices({ fair: null });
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
  api.announce({ fairs: 1, notes: 1 });
  api.on('GET /fairs', { body: [] });
  api.on('GET /notes', { body: buildSnapshot([]) });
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

function listRoutes() {
  return services.api.requests.map(request => request.route);
}

function countRequests(route: string) {
  return listRoutes().filter(requestedRoute => requestedRoute === route).length;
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
  services.api.announce({ notes: 1 });

  await session.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(500);

  expect(countRequests('GET /notes')).toBe(1);
});

test('a sync pulls only the resources whose revision has changed', async () => {
  acceptRequests();
  await session.syncEngine.sync();
  services.api.requests.length = 0;
  services.api.announce({ fairs: 1, notes: 2 });

  await session.syncEngine.sync();

  expect(listRoutes()).toEqual(['GET /notifications', 'GET /notes']);
});

test('a revision of an unknown resource is ignored', async () => {
  services.api.announce({ addedByNewerServer: 1 });

  expect(await session.syncEngine.sync()).toEqual({ error: null });
});

test('a write is pushed while a pull of another resource hangs', async () => {
  acceptRequests();
  let finishPull!: (response: FakeResponse) => void;
  services.api.on(
    'GET /notes',
    () => new Promise(resolve => (finishPull = resolve)),
  );
  void session.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(0);

  await writeFavorite('first');

  expect(countRequests('PUT /favorites')).toBe(1);
  finishPull({ body: buildSnapshot([]) });
});

test('a poll that the stream has overtaken does not undo its revision', async () => {
  acceptRequests();
  await session.syncEngine.sync();
  const announcement = { epoch: EPOCH, fairRevision: '' };
  services.api.on('GET /notifications', () => {
    session.syncEngine.announce({ ...announcement, revisions: { notes: 2 } });
    return { body: { ...announcement, revisions: { notes: 1 } } };
  });

  await session.syncEngine.sync();

  expect(await listRevisions(session.database.reader, 'notes')).toEqual(
    new Map([['notes', `${EPOCH}.2`]]),
  );
});

describe('when only the notes fail', () => {
  beforeEach(() => {
    acceptRequests();
    services.api.on('GET /notes', SERVER_ERROR);
  });

  test('a full sync reports the failure', async () => {
    const { error } = await session.syncEngine.sync();

    expect(error).toMatchObject({ status: 500 });
  });

  test('a sync of another resource succeeds', async () => {
    expect(await session.syncEngine.sync(['fairs'])).toEqual({ error: null });
  });

  test('the retry requests only the notes', async () => {
    await session.syncEngine.sync();
    services.api.requests.length = 0;

    await jest.advanceTimersByTimeAsync(2_000);

    expect(listRoutes()).toEqual(['GET /notes']);
  });
});

test('a write is pushed when only the poll fails', async () => {
  await writeFavorite('first');
  acceptRequests();
  services.api.on('GET /notifications', SERVER_ERROR);

  await session.syncEngine.sync();

  expect(await countUnsentItems(session.database.reader)).toBe(0);
});

test('a sync sends one request to an unavailable server', async () => {
  const body = { errorCode: 'unavailable', detail: 'Try again.' };
  services.api.on('GET /notifications', { status: 503, body });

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
