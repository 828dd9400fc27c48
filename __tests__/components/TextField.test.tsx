import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../../src/components/TextField';

test('announces its error', () => {
  render(<TextField label="Name" errorMessage="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your name.',
  );
});
