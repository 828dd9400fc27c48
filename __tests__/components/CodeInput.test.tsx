import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from '../../src/components/CodeInput';

function renderCodeInput(value: string, onChangeText = jest.fn()) {
  render(
    <CodeInput
      label="Profile code"
      type="alphanumeric"
      value={value}
      onChangeText={onChangeText}
    />,
  );
}

test('hides the boxes from screen readers', () => {
  renderCodeInput('K7');

  expect(screen.queryByText('K')).toBeNull();
  expect(screen.getByText('K', { includeHiddenElements: true })).toBeTruthy();
});

test('keeps all six characters of a pasted code with a separator', () => {
  const onChangeText = jest.fn();
  renderCodeInput('', onChangeText);

  fireEvent.changeText(screen.getByLabelText('Profile code'), 'k7m q4x');

  expect(onChangeText).toHaveBeenCalledWith('K7MQ4X');
});
