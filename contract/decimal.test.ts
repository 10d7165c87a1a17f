import { compareDecimals, sumDecimals } from './decimal';

it('sums without binary rounding error', () => {
  expect(sumDecimals(['0.1', '0.2'])).toBe('0.3');
});

it('orders decimals that are equal as doubles', () => {
  expect(compareDecimals('9999999999999.000001', '9999999999999.000002')).toBeLessThan(0);
});

it('ignores trailing zeros when comparing', () => {
  expect(compareDecimals('5.00', '5')).toBe(0);
});
