import { formatDateRange, formatRelativeDate, formatTime } from './dateFormat';

it("formats a time in the store's time zone", () => {
  expect(formatTime('2027-06-02T02:30:00.000Z', 'America/New_York')).toBe('22:30');
});

it.each([
  ['2027-03-08', 'Today'],
  ['2027-03-07', 'Yesterday'],
  ['2027-03-06', 'Sat 6 Mar'],
  ['2026-12-08', 'Tue 8 Dec'],
  ['2026-12-07', 'Mon 7 Dec 2026'],
  ['2028-03-01', 'Wed 1 Mar 2028'],
])('formats %s relative to 8 March', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-08')).toBe(expected);
});

it.each([
  ['2027-01-02', '2 Jan – 8 Jan'],
  ['2027-01-08', 'Fri 8 Jan'],
])('formats the range from %s to 8 January', (startDate, expected) => {
  expect(formatDateRange(startDate, '2027-01-08')).toBe(expected);
});
