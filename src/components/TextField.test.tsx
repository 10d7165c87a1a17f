import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('an error is shown and announced', () => {
  render(<TextField label="Amount" value="x" error="Enter a number" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
});
