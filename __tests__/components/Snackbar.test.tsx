import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { SnackbarProvider, useSnackbar } from '../../src/components/Snackbar';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showSnackbar = useSnackbar();
  return (
    <Button
      label="Delete"
      onPress={() =>
        showSnackbar({
          message: 'Deleted.',
          action: { label: 'Undo', onPress: onUndo },
        })
      }
    />
  );
}

function showUndoSnackbar() {
  const onUndo = jest.fn();
  render(<DeleteButton onUndo={onUndo} />, { wrapper: SnackbarProvider });
  fireEvent.press(screen.getByText('Delete'));
  return onUndo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs its action and closes', () => {
  const onUndo = showUndoSnackbar();

  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted.')).toBeNull();
});

test('gives a replacing message its own full timeout', () => {
  showUndoSnackbar();
  act(() => jest.advanceTimersByTime(7000));

  fireEvent.press(screen.getByText('Delete'));

  act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByText('Deleted.')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Deleted.')).toBeNull();
});
