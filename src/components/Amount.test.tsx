import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

import { renderPrimitive } from '../../test/setup/renderPrimitive';
import { Amount } from './Amount';

test('a negative amount is red whatever its tone', () => {
  renderPrimitive(<Amount value="-18.9" tone="positive" />);
  expect(screen.getByText('−$18.90')).toHaveStyle({ color: DARK_COLORS.negative });
});

test('an amount that rounds to zero is neither red nor signed', () => {
  renderPrimitive(<Amount value="-0.001" />);
  expect(screen.getByText('$0.00')).toHaveStyle({ color: DARK_COLORS.text });
});

test('a unit price keeps its extra digits', () => {
  renderPrimitive(<Amount value="3.459" isUnitPrice />);
  expect(screen.getByText('$3.459')).toBeOnTheScreen();
});

test('a lead figure shrinks to its measured width', () => {
  renderPrimitive(<Amount variant="display" value="1234567890.5" currency="KWD" />);
  const amount = screen.getByText('KWD 1,234,567,890.500');
  fireEvent(amount, 'layout', { nativeEvent: { layout: { width: 288 } } });
  expect(amount).toHaveStyle({ fontSize: 22 });
});
