import { act, waitFor } from '@testing-library/react-native';
import EventSource from 'react-native-sse';

import {
  NotificationFeed,
  POLL_INTERVAL_MS,
} from '../../src/notifications/NotificationFeed';
import { FAIR_ID } from '../support/factories';
import { renderWithSession } from '../support/renderWithSession';

jest.mock('react-native-sse');

const POLL_ROUTE = 'GET /notifications';

function buildDelta(sentAtTimes: number[], fairRevision = '1') {
  const items = sentAtTimes.map((time, index) => ({
    id: `notification-${index}`,
    fairId: FAIR_ID,
    title: 'Doors close soon',
    body: 'Thirty minutes left.',
    targetType: 'none',
    targetId: null,
    sentAt: new Date(time).toISOString(),
  }));
  return {
    items,
    deletedIds: [],
    cursor: 'cursor',
    isSnapshot: false,
    fairRevision,
  };
}

async function createFeed() {
  const { session, api } = await renderWithSession(<></>);
  const syncCatalog = jest
    .spyOn(session.syncEngine, 'syncCatalog')
    .mockResolvedValue({ error: null });
  const onNotification = jest.fn();
  const feed = new NotificationFeed(session, FAIR_ID, onNotification);
  const pollDelta = async (delta: ReturnType<typeof buildDelta>) => {
    api.on(POLL_ROUTE, { body: delta });
    await act(() => feed.poll());
  };
  return { api, feed, syncCatalog, onNotification, pollDelta };
}

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(EventSource).mockClear();
});

test('reports a notification once when it is delivered twice', async () => {
  const { onNotification, pollDelta } = await createFeed();
  const delta = buildDelta([Date.now() + 1]);

  await pollDelta(delta);
  await pollDelta(delta);

  expect(onNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['1', 0],
  ['2', 1],
])(
  'after fair revision 1, revision %s starts %i syncs',
  async (fairRevision, expectedCount) => {
    const { syncCatalog, pollDelta } = await createFeed();
    await pollDelta(buildDelta([], '1'));
    syncCatalog.mockClear();

    await pollDelta(buildDelta([], fairRevision));

    expect(syncCatalog).toHaveBeenCalledTimes(expectedCount);
  },
);

test('reports a notification while the sync of the fair hangs', async () => {
  const { api, feed, syncCatalog, onNotification } = await createFeed();
  syncCatalog.mockReturnValue(new Promise(() => {}));
  api.on(POLL_ROUTE, { body: buildDelta([Date.now() + 1]) });

  void feed.poll();

  await waitFor(() => expect(onNotification).toHaveBeenCalled(), {
    timeout: 10_000,
  });
});

test('replaces the stream after a failed poll', async () => {
  const { api, feed, pollDelta } = await createFeed();
  await pollDelta(buildDelta([]));
  api.on(POLL_ROUTE, { status: 503 });
  await act(() => feed.poll());

  await pollDelta(buildDelta([]));

  expect(EventSource).toHaveBeenCalledTimes(2);
});

test('polls every 30 seconds until it is stopped', async () => {
  const { feed } = await createFeed();
  const poll = jest.spyOn(feed, 'poll').mockResolvedValue();
  jest.useFakeTimers();

  feed.start();
  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);
  feed.stop();
  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(poll).toHaveBeenCalledTimes(3);
});

test('closes the stream when it is stopped', async () => {
  const { feed, pollDelta } = await createFeed();
  await pollDelta(buildDelta([]));

  feed.stop();

  expect(jest.mocked(EventSource).mock.instances[0]!.close).toHaveBeenCalled();
});
