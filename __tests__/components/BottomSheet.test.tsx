import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';

test("closes on Android's back button", () => {
  const onClose = jest.fn();
  render(
    <BottomSheet isVisible title="Filters" onClose={onClose}>
      <Text>Charter</Text>
    </BottomSheet>,
    { wrapper: NavigationContainer },
  );

  fireEvent(screen.getByText('Charter'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
