import { RetryingTask } from '../../src/sync/engine/RetryingTask';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests made during a run share one later run', async () => {
  const callback = jest.fn(
    () => new Promise<void>(resolve => setTimeout(resolve, 100)),
  );
  const task = new RetryingTask(callback);
  task.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  task.requestRun();
  task.requestRun();

  await jest.advanceTimersByTimeAsync(10);
  expect(callback).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(callback).toHaveBeenCalledTimes(2);
});

test.each([
  [1, [2, 4, 8, 16, 32, 60, 60]],
  [0, [1, 2, 4, 8, 16, 30, 30]],
])(
  'with random value %i the retry delays are %j seconds',
  async (randomValue, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    await new RetryingTask(() =>
      Promise.reject(new Error('Failed')),
    ).requestRun();
    const delays = [];

    while (delays.length < expectedDelays.length) {
      const startTime = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delays.push((Date.now() - startTime) / 1000);
    }

    expect(delays).toEqual(expectedDelays);
  },
);

test('a successful run cancels the scheduled retry', async () => {
  const task = new RetryingTask(
    jest.fn().mockRejectedValueOnce(new Error('Failed')),
  );
  await task.requestRun();

  await task.requestRun();

  expect(jest.getTimerCount()).toBe(0);
});
