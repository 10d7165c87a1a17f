import { addDays, getBusinessDate, getHourStart } from './businessDate';

const timeZone = 'America/New_York';

it("uses the store's time zone", () => {
  expect(getBusinessDate('2027-06-02T02:30:00.000Z', { timeZone, dayStartHour: 0 })).toBe(
    '2027-06-01',
  );
});

it.each([
  ['2027-01-08T23:59:59-05:00', '2027-01-08'],
  ['2027-01-09T01:30:00-05:00', '2027-01-08'],
  ['2027-01-09T04:00:00-05:00', '2027-01-09'],
])('assigns %s to %s when the day starts at 04:00', (time, expected) => {
  expect(getBusinessDate(time, { timeZone, dayStartHour: 4 })).toBe(expected);
});

it('starts the day at the wall-clock hour when daylight saving begins', () => {
  expect(getBusinessDate('2027-03-14T04:30:00-04:00', { timeZone, dayStartHour: 4 })).toBe(
    '2027-03-14',
  );
});

it('adds days across a year boundary', () => {
  expect(addDays('2027-01-08', -90)).toBe('2026-10-10');
});

it.each([
  ['an ordinary hour', '2027-01-08', 0, '2027-01-08T09:00:00.000Z'],
  ['a skipped hour, as the next one', '2027-03-13', 22, '2027-03-14T07:00:00.000Z'],
  ['a repeated hour, at its first occurrence', '2027-11-06', 21, '2027-11-07T05:00:00.000Z'],
])('finds the start of %s', (_description, date, hourIndex, expected) => {
  expect(getHourStart(date, hourIndex, { timeZone, dayStartHour: 4 })).toBe(expected);
});
