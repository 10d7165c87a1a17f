import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Typography } from './Typography';

test.each([
  ['Crème fraîche · −₹5', 'Inter_400Regular'],
  ['Москва', 'Inter_400Regular'],
  ['৳500', undefined],
  ['مطعم', undefined],
  ['中野', undefined],
])('%s gets the font family %s', (text, expected) => {
  render(<Typography>{text}</Typography>);
  expect(StyleSheet.flatten(screen.getByText(text).props.style).fontFamily).toBe(expected);
});
