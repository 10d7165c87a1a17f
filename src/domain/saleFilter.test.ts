import { createRange, getRangeLabel } from './saleFilter';

it.each([
  ['2027-01-08', '2027-01-08', 'Today'],
  ['2027-01-07', '2027-01-07', 'Yesterday'],
  ['2027-01-08', '2027-01-02', 'Last 7 days'],
  ['2026-12-10', '2027-01-08', 'Last 30 days'],
  ['2027-01-01', '2027-01-08', 'This month'],
  ['2027-01-03', '2027-01-05', '3 Jan – 5 Jan'],
])('labels the range between %s and %s as "%s" on 8 January', (first, second, expected) => {
  expect(getRangeLabel(createRange(first, second), '2027-01-08')).toBe(expected);
});
