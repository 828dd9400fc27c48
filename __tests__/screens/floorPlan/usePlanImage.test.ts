import { act, renderHook } from '@testing-library/react-native';

import { usePlanImage } from '../../../src/screens/floorPlan/usePlanImage';

jest.mock('../../../src/screens/floorPlan/useMediaUri', () => ({
  useMediaUri: url => `https://api.example.org${url}`,
}));
jest.useFakeTimers();

function renderImage(isShown = true) {
  return renderHook(() => usePlanImage('/media/hall.png', isShown)).result;
}

test.each([
  [14_999, 'loading'],
  [15_000, 'failed'],
])('after %d ms an image that hangs is %s', (delay, expectedStatus) => {
  const image = renderImage();

  act(() => jest.advanceTimersByTime(delay));

  expect(image.current.status).toBe(expectedStatus);
});

test('a loaded image does not time out', () => {
  const image = renderImage();

  act(() => image.current.reportLoad());
  act(() => jest.advanceTimersByTime(15_000));

  expect(image.current.status).toBe('loaded');
});

test('the timeout does not run while the map is hidden', () => {
  const image = renderImage(false);

  act(() => jest.advanceTimersByTime(15_000));

  expect(image.current.status).toBe('loading');
});
