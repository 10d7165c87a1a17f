import { getReportTimeline } from './reportTimeline';

const NEW_YORK = { timeZone: 'America/New_York', dayStartHour: 0 };

/** The report is received on 8 January in New York, when it is 9 January in UTC. */
function computeTimeline(
  period,
  revenueByDate,
  { calendar = NEW_YORK, snapshotDate = undefined } = {},
) {
  const series = Object.keys(revenueByDate).map((date) => ({
    date,
    revenue: revenueByDate[date],
    profit: '0',
  }));
  return getReportTimeline(
    { period, series, updatedAt: '2027-01-09T02:00:00.000Z' },
    calendar,
    snapshotDate,
  );
}

const listRevenues = (timeline) => timeline.points.map(({ revenue }) => revenue);
const getRange = ({ startDate, endDate }) => [startDate, endDate];

it.each([
  ['today', '2027-01-08'],
  ['d7', '2027-01-02'],
  ['d30', '2026-12-10'],
  ['month', '2027-01-01'],
])('covers %s from %s to the day of publication', (period, startDate) => {
  expect(computeTimeline(period, {})).toMatchObject({
    startDate,
    endDate: '2027-01-08',
    points: [],
  });
});

it('sorts the points and makes each missing day a zero day', () => {
  const timeline = computeTimeline('d7', { '2027-01-06': '-25', '2027-01-03': '10' });

  expect(listRevenues(timeline)).toEqual(['0', '10', '0', '0', '-25', '0', '0']);
});

it('ends with a series that is older than its publication', () => {
  const timeline = computeTimeline('month', { '2026-12-02': '5', '2026-12-31': '5' });

  expect(getRange(timeline)).toEqual(['2026-12-01', '2026-12-31']);
});

it("adds no zero day after the snapshot's date", () => {
  const timeline = computeTimeline('month', { '2027-01-05': '5' }, { snapshotDate: '2027-01-07' });

  expect(getRange(timeline)).toEqual(['2027-01-01', '2027-01-07']);
});

it('keeps a published day before the start of the period', () => {
  const timeline = computeTimeline('d7', { '2027-01-01': '5', '2027-01-08': '5' });

  expect(getRange(timeline)).toEqual(['2027-01-01', '2027-01-08']);
});

it('ignores a point that is years before the others', () => {
  expect(computeTimeline('d7', { '1970-01-01': '5', '2027-01-08': '5' }).points).toHaveLength(7);
});

it.each([
  ['d7', '2028-01-08'],
  ['month', '2027-01-31'],
])('drops the point of %s on %s, after the day of publication', (period, date) => {
  const { points } = computeTimeline(period, { '2027-01-08': '5', [date]: '0' });

  expect(points.at(-1)).toMatchObject({ date: '2027-01-08', revenue: '5' });
});

it("sums the datetimes of a longer period by the store's day", () => {
  const timeline = computeTimeline(
    'd7',
    { '2027-01-07T20:00:00.000Z': '0.1', '2027-01-08T06:30:00.000Z': '0.2' },
    { calendar: { ...NEW_YORK, dayStartHour: 4 } },
  );

  expect(listRevenues(timeline).slice(-2)).toEqual(['0.3', '0']);
});

it('groups today by local hours and makes each missing hour a zero hour', () => {
  const timeline = computeTimeline(
    'today',
    {
      '2027-01-08T05:30:00.000Z': '30',
      '2027-01-08T03:45:00.000Z': '4',
      '2027-01-08T04:15:00.000Z': '6',
    },
    { calendar: { timeZone: 'Asia/Kolkata', dayStartHour: 0 } },
  );

  expect(timeline.points).toMatchObject([
    { date: '2027-01-08T03:30:00.000Z', revenue: '10' },
    { date: '2027-01-08T04:30:00.000Z', revenue: '0' },
    { date: '2027-01-08T05:30:00.000Z', revenue: '30' },
  ]);
});

it('starts an hourly series one hour before its first sale', () => {
  const timeline = computeTimeline('today', {
    '2027-01-08T05:00:00.000Z': '0',
    '2027-01-08T14:00:00.000Z': '20',
  });

  expect(listRevenues(timeline)).toEqual(['0', '20']);
});

it('keeps today as one point when it is published as a date', () => {
  expect(computeTimeline('today', { '2027-01-08': '20' })).toMatchObject({
    isHourly: false,
    points: [{ revenue: '20' }],
  });
});
