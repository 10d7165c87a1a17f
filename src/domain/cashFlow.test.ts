import { summarizeCashFlow } from './cashFlow';

const createDay = (date, inflow = '0', outflow = '0') => ({
  id: date,
  date,
  inflow,
  outflow,
  updatedAt: '2027-04-03T02:00:00.000Z',
});
const summarizeDays = (...records) => summarizeCashFlow(records, 'America/New_York');

describe('summarizeCashFlow', () => {
  it('covers the 30 days that end on the latest record', () => {
    expect(summarizeDays(createDay('2027-03-30'), createDay('2027-03-10'))).toMatchObject({
      startDate: '2027-03-01',
      endDate: '2027-03-30',
    });
  });

  it('makes a missing day a zero day', () => {
    const cashFlow = summarizeDays(createDay('2027-03-28', '5'), createDay('2027-03-30', '7'));
    expect(cashFlow?.days.slice(-3).map(({ inflow }) => inflow)).toEqual(['5', '0', '7']);
  });

  it('sums only the days of the period', () => {
    expect(
      summarizeDays(
        createDay('2027-02-28', '900'),
        createDay('2027-03-01', '0.1', '1'),
        createDay('2027-03-30', '0.2'),
      ),
    ).toMatchObject({ inflow: '0.3', outflow: '1', net: '-0.7' });
  });

  it("leaves out a record dated after the store's day of publication", () => {
    expect(
      summarizeDays(createDay('2027-04-02'), createDay('2027-04-03', '0', '50')),
    ).toMatchObject({ endDate: '2027-04-02', outflow: '0' });
  });

  it('returns null without records', () => {
    expect(summarizeDays()).toBeNull();
  });
});
