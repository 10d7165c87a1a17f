import { getAverageSale, getProfitMargin } from './reportRatios';

it.each([
  ['100', 8, '12.5'],
  ['-15', 1, '-15'],
  ['0', 0, null],
])('averages %s over %i sales as %s', (total, salesCount, expected) => {
  expect(getAverageSale(total, salesCount)).toBe(expected);
});

it.each([
  ['300', '1000', '30'],
  ['-50', '200', '-25'],
  ['-20', '0', null],
  ['-5', '-15', null],
])('gives profit %s on revenue %s the margin %s', (profit, revenue, expected) => {
  expect(getProfitMargin({ profit, revenue })).toBe(expected);
});
