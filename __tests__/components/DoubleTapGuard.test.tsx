import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  DOUBLE_TAP_TIMEOUT_MS,
  DoubleTapGuard,
} from '../../src/components/DoubleTapGuard';
import { IconButton } from '../../src/components/IconButton';

const onPress = jest.fn();

function renderButton(props = {}) {
  render(
    <>
      <IconButton icon="add" label="Add" onPress={onPress} {...props} />
      <DoubleTapGuard />
    </>,
  );
  // The previous test's last tap is still recorded.
  waitForTimeout();
}

function tapButton(nativeEvent) {
  fireEvent.press(screen.getByLabelText('Add'), { nativeEvent });
}

function waitForTimeout() {
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
});

afterEach(() => jest.useRealTimers());

test('a double tap presses once', () => {
  renderButton();

  tapButton({ pageX: 100, pageY: 200 });
  tapButton({ pageX: 106, pageY: 195 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a quick tap at another position presses', () => {
  renderButton();

  tapButton({ pageX: 100, pageY: 200 });
  tapButton({ pageX: 150, pageY: 200 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap at the same position presses after the timeout', () => {
  renderButton();

  tapButton({ pageX: 100, pageY: 200 });
  waitForTimeout();
  tapButton({ pageX: 100, pageY: 200 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a repeatable control counts both taps', () => {
  renderButton({ isRepeatable: true });

  tapButton({ pageX: 100, pageY: 200 });
  tapButton({ pageX: 100, pageY: 200 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('presses from a screen reader all count', () => {
  renderButton();

  tapButton({});
  tapButton({});

  expect(onPress).toHaveBeenCalledTimes(2);
});
