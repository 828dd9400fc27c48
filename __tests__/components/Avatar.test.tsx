import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Avatar } from '../../src/components/Avatar';

function renderFailedLogo() {
  render(<Avatar name="Cedar Ridge" imageUri="file:///cedar.png" />);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
}

test('falls back to the monogram when the logo fails to load', () => {
  renderFailedLogo();

  expect(
    screen.getByText('CR', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('shows the next logo when a list recycles it after a failure', () => {
  renderFailedLogo();

  screen.rerender(<Avatar name="Eastlake" imageUri="file:///eastlake.png" />);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(
    'file:///eastlake.png',
  );
});
