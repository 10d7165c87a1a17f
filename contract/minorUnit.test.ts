import { roundsToZero } from './minorUnit';

it.each([
  ['0.004', 'USD', true],
  ['-0.004', 'USD', true],
  ['0.005', 'USD', false],
  ['0.004', 'KWD', false],
  ['0.4', 'JPY', true],
])('reports whether %s %s rounds to zero: %s', (amount, currency, expected) => {
  expect(roundsToZero(amount, currency)).toBe(expected);
});
