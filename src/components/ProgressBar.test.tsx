import { render, screen } from '@testing-library/react-native';

import { ProgressBar } from './ProgressBar';

test.each([
  [0.4, 40],
  [1.5, 100],
  [-3, 0],
  [NaN, 0],
])('the fraction %s reports %s percent', (fraction, expected) => {
  render(<ProgressBar label="Paid" fraction={fraction} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});
