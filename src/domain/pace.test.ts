import { getBusinessDate } from '@contract/businessDate';

import { formatTime } from './dateFormat';
import { getCutoffTime, getPace, getRunningTotals } from './pace';

const NEW_YORK = { timeZone: 'America/New_York', dayStartHour: 0 };

const toInstant = (time) => new Date(time).toISOString();

/** Each sale is `[time, total, paymentStatus]`. */
function computePace({ time, sales, baselineSales = [], calendar = NEW_YORK }) {
  const [day, baselineDay] = [sales, baselineSales].map((rows) =>
    getRunningTotals(
      rows.map(([saleTime, total, paymentStatus = 'paid']) => ({
        createdAt: toInstant(saleTime),
        total,
        paymentStatus,
      })),
    ),
  );
  const date = getBusinessDate(sales[0]?.[0] ?? time, calendar);
  return getPace(day, baselineDay, { ...calendar, date, cutoffTime: toInstant(time) });
}

const formatHours = (pace) => pace.hours.map((hour) => formatTime(hour, pace.timeZone));

describe('getPace', () => {
  const morning = {
    time: '2027-01-08T10:30-05:00',
    sales: [
      ['2027-01-08T10:10-05:00', '40'],
      ['2027-01-08T08:15-05:00', '60'],
    ],
    baselineSales: [
      ['2027-01-01T09:00-05:00', '100'],
      ['2027-01-01T10:31-05:00', '300'],
      ['2027-01-01T12:30-05:00', '500'],
    ],
  };

  it('compares up to the same time of day, not with the whole baseline day', () => {
    expect(computePace(morning).baseline.changePercent).toBe('0');
  });

  it('spans the hours in which either day has sales', () => {
    expect(formatHours(computePace(morning)).join(' ')).toBe('08:00 09:00 10:00 11:00 12:00 13:00');
  });

  it('accumulates the day up to the cutoff and the baseline day to its end', () => {
    expect(computePace(morning)).toMatchObject({
      totals: ['0', '60', '60', '100'],
      baseline: { totals: ['0', '100', '100', '400', '400', '900'] },
    });
  });

  it('ignores a sale after the cutoff', () => {
    const sales = [...morning.sales, ['2027-01-08T10:45-05:00', '70']];

    expect(computePace({ ...morning, sales })).toEqual({
      ...computePace(morning),
      cachedSaleCount: 3,
    });
  });

  it.each(['11:00:20', '11:00'])('includes a sale at 11:00:20.350 in the cutoff %s', (time) => {
    const sales = [['2027-01-08T11:00:20.350-05:00', '70']];

    expect(computePace({ ...morning, sales, time: `2027-01-08T${time}-05:00` }).totals.at(-1)).toBe(
      '70',
    );
  });

  it('compares whole days when the cutoff is after the end of the day', () => {
    const sales = [['2027-01-08T08:15-05:00', '450']];

    const pace = computePace({ ...morning, sales, time: '2027-01-09T00:05-05:00' });

    expect(pace.baseline.changePercent).toBe('-50');
  });

  it('subtracts a return and counts a refunded sale as zero', () => {
    const sales = [
      ['2027-01-08T09:00-05:00', '100'],
      ['2027-01-08T09:10-05:00', '40', 'refunded'],
      ['2027-01-08T09:20-05:00', '-15', 'refunded'],
    ];

    expect(computePace({ ...morning, sales }).totals.at(-1)).toBe('85');
  });

  it('has no baseline without sales on the baseline day', () => {
    expect(computePace({ ...morning, baselineSales: [] }).baseline).toBeNull();
  });

  it('has one zero total and no change before opening time', () => {
    expect(computePace({ ...morning, sales: [], time: '2027-01-08T05:00-05:00' })).toMatchObject({
      totals: ['0'],
      baseline: { changePercent: null },
    });
  });

  it('returns null when neither day has sales', () => {
    expect(computePace({ ...morning, sales: [], baselineSales: [] })).toBeNull();
  });

  it.each`
    name                     | timeZone              | dayStartHour | time                        | includedTime                | excludedTime
    ${'past midnight'}       | ${'America/New_York'} | ${4}         | ${'2027-01-09T01:30-05:00'} | ${'2027-01-02T01:29-05:00'} | ${'2027-01-02T01:31-05:00'}
    ${'after DST starts'}    | ${'America/New_York'} | ${0}         | ${'2027-03-14T11:20-04:00'} | ${'2027-03-07T11:19-05:00'} | ${'2027-03-07T11:21-05:00'}
    ${'after DST ends'}      | ${'America/New_York'} | ${0}         | ${'2027-11-07T11:20-05:00'} | ${'2027-10-31T11:19-04:00'} | ${'2027-10-31T11:21-04:00'}
    ${'in a skipped hour'}   | ${'America/New_York'} | ${0}         | ${'2027-03-21T02:30-04:00'} | ${'2027-03-14T01:59-05:00'} | ${'2027-03-14T03:01-04:00'}
    ${'in a half-hour zone'} | ${'Asia/Kolkata'}     | ${0}         | ${'2027-01-08T11:20+05:30'} | ${'2027-01-01T11:19+05:30'} | ${'2027-01-01T11:21+05:30'}
  `(
    'compares by wall-clock time $name',
    ({ timeZone, dayStartHour, time, includedTime, excludedTime }) => {
      const pace = computePace({
        time,
        sales: [[time, '150']],
        baselineSales: [
          [includedTime, '100'],
          [excludedTime, '800'],
        ],
        calendar: { timeZone, dayStartHour },
      });

      expect(pace.baseline.changePercent).toBe('50');
    },
  );

  it('uses the full local hours of a half-hour zone, across midnight', () => {
    const pace = computePace({
      time: '2027-01-09T00:40+05:30',
      sales: [['2027-01-08T23:10+05:30', '10']],
      calendar: { timeZone: 'Asia/Kolkata', dayStartHour: 4 },
    });

    expect(formatHours(pace)).toEqual(['23:00', '00:00', '01:00']);
  });
});

describe('getCutoffTime', () => {
  const snapshot = {
    generatedAt: '2027-01-08T16:00:00.000Z',
    updatedAt: '2027-01-08T16:00:02.000Z',
  };

  it('is the time of the snapshot after a finished sync', () => {
    expect(getCutoffTime(snapshot, '2027-01-08T16:05:00.000Z')).toBe(snapshot.generatedAt);
  });

  it('stays at the previous sync while the snapshot is ahead of the sales', () => {
    expect(getCutoffTime(snapshot, '2027-01-08T14:00:00.000Z')).toBe('2027-01-08T14:00:00.000Z');
  });
});
