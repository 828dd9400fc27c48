import { FakeKeyValueStore } from '../../dev/standIns/FakeKeyValueStore';
import { ServerClock } from '../../src/api/ServerClock';

const DEVICE_TIMESTAMP = '2030-04-13T14:00:00.000Z';

let keyValueStore: FakeKeyValueStore;
let clock: ServerClock;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEVICE_TIMESTAMP) });
  keyValueStore = new FakeKeyValueStore();
  clock = new ServerClock(keyValueStore);
});

afterEach(() => jest.useRealTimers());

test('a measured offset applies after a restart', async () => {
  await clock.updateOffset('Sun, 14 Apr 2030 14:00:00 GMT', Date.now());
  const restartedClock = new ServerClock(keyValueStore);

  await restartedClock.restoreOffset();

  expect(restartedClock.createTimestamp()).toBe('2030-04-14T14:00:00.000Z');
});

test.each([
  ['a difference within the tolerance', 'Sat, 13 Apr 2030 13:59:58 GMT'],
  ['an invalid header', 'not a date'],
])('%s leaves the device time unchanged', async (_, dateHeader) => {
  await clock.updateOffset(dateHeader, Date.now());

  expect(clock.createTimestamp()).toBe(DEVICE_TIMESTAMP);
});

test('a response that is handled an hour late leaves the device time unchanged', async () => {
  const requestStartTime = Date.parse('2030-04-13T13:00:00.000Z');

  await clock.updateOffset('Sat, 13 Apr 2030 13:00:01 GMT', requestStartTime);

  expect(clock.createTimestamp()).toBe(DEVICE_TIMESTAMP);
});

test('a timestamp is later than a previous one with microseconds', () => {
  expect(clock.createTimestamp('2030-04-13T15:00:00.123999Z')).toBe(
    '2030-04-13T15:00:00.124Z',
  );
});
