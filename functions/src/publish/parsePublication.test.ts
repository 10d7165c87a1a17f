import {
  buildCashFlowDay,
  buildProduct,
  buildReport,
  buildSale,
  buildSnapshot,
} from '../../../test/fakes/recordBuilders';
import { parsePublication } from './parsePublication';

const parseChanges = (body, timeZone = 'America/New_York') =>
  parsePublication(body, { id: 'harbor', timeZone }).changes;

function getError(body) {
  try {
    parseChanges(body);
  } catch (error) {
    return { code: error.code, paths: error.issues?.map(({ path }) => path) };
  }
}

const createIds = (length) => Array.from({ length }, (_, index) => `id-${index}`);

it('derives the ids of the snapshot, a cash-flow day and a report', () => {
  const changes = parseChanges({
    snapshot: buildSnapshot(),
    cashflow: [buildCashFlowDay({ date: '2027-01-08' })],
    reports: [buildReport({ period: 'd7' })],
  });
  expect(changes.map(({ id }) => id)).toEqual(['today', '2027-01-08', 'd7']);
});

it('treats a null key as an absent one', () => {
  expect(parseChanges({ snapshot: null, sales: null, deletedIds: { sales: null } })).toEqual([]);
});

it('drops unknown record fields', () => {
  const [{ record }] = parseChanges({ products: [{ ...buildProduct(), aisle: 4 }] });
  expect(record).toEqual(buildProduct());
});

it('accepts a date or a datetime in a report series', () => {
  const series = ['2027-01-08', '2027-01-08 09:00'].map((date) => ({
    date,
    revenue: 1,
    profit: 1,
  }));
  const [{ record }] = parseChanges({ reports: [buildReport({ series })] });
  expect(record.series.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-08T14:00:00.000Z']);
});

describe.each([
  ['2027-03-08 00:00:00', 'America/New_York'],
  ['2027-03-08T00:00:00Z', 'America/New_York'],
  ['2027-03-08T00:00:00.0000000+09:00', 'America/New_York'],
  ['2027-03-07T23:00:00.000Z', 'Europe/Berlin'],
])('the midnight %s in %s', (date, timeZone) => {
  it.each(['today', 'd7'])('is 8 March as the daily point of %s', (period) => {
    const reports = [buildReport({ period, series: [{ date, revenue: 1, profit: 1 }] })];
    expect(parseChanges({ reports }, timeZone)[0].record.series[0].date).toBe('2027-03-08');
  });

  it('is 8 March in the snapshot and the cash flow', () => {
    const body = { snapshot: buildSnapshot({ date }), cashflow: [buildCashFlowDay({ date })] };
    const dates = parseChanges(body, timeZone).map(({ record }) => record.date);
    expect(dates).toEqual(['2027-03-08', '2027-03-08']);
  });
});

it.each([
  ['today', ['2027-03-08T05:00:00.000Z', '2027-03-08T06:00:00.000Z']],
  ['month', ['2027-03-08', '2027-03-08']],
])('stores the points of %s at 00:00 and 01:00 as %j', (period, expected) => {
  const series = ['00:00', '01:00'].map((time) => ({
    date: `2027-03-08 ${time}`,
    revenue: 1,
    profit: 1,
  }));
  const [{ record }] = parseChanges({ reports: [buildReport({ period, series })] });
  expect(record.series.map(({ date }) => date)).toEqual(expected);
});

it('replaces a lone surrogate in text', () => {
  const [{ record }] = parseChanges({ products: [buildProduct({ name: 'Tea \ud83c' })] });
  expect(record.name).toBe('Tea \ufffd');
});

it('accepts one id in two collections', () => {
  expect(parseChanges({ deletedIds: { sales: ['1'], products: ['1'] } })).toHaveLength(2);
});

it.each([
  [
    'every invalid field',
    { sales: [buildSale({ tax: '1,5' }), buildSale({ paid: null })] },
    ['sales[0].tax', 'sales[1].paid'],
  ],
  [
    'a date with a time of day',
    { snapshot: buildSnapshot({ date: '2027-03-08 01:30' }) },
    ['snapshot.date'],
  ],
  [
    'a date that does not exist',
    { cashflow: [buildCashFlowDay({ date: '2027-02-30' })] },
    ['cashflow[0].date'],
  ],
  ['an unknown top-level key', { sale: [] }, ['sale']],
  [
    'an unknown collection to delete from',
    { deletedIds: { devices: ['1'] } },
    ['deletedIds.devices'],
  ],
  ['a body that is not an object', [], ['']],
  ['a repeated id', { sales: [buildSale(), buildSale()] }, ['sales[1].id']],
  [
    'a record and its deletion',
    { sales: [buildSale()], deletedIds: { sales: ['sale-1'] } },
    ['deletedIds.sales[0]'],
  ],
  ['an id of 129 characters', { sales: [buildSale({ id: 'a'.repeat(129) })] }, ['sales[0].id']],
  ['an id with a lone surrogate', { sales: [buildSale({ id: '\ud800' })] }, ['sales[0].id']],
  ["another branch's record", { sales: [buildSale({ branchId: 'other' })] }, ['sales[0].branchId']],
])('names the path of %s', (_description, body, paths) => {
  expect(getError(body)).toEqual({ code: 'invalid-request', paths });
});

it('accepts exactly 500 changes', () => {
  expect(parseChanges({ deletedIds: { sales: createIds(500) } })).toHaveLength(500);
});

it('counts the snapshot, records and deletions before validating them', () => {
  const body = { snapshot: {}, sales: [{}], deletedIds: { ledger: createIds(499) } };
  expect(() => parseChanges(body)).toThrow('501 records and deletions; the limit is 500');
});

it.each([
  ['over 5,000 lines', { lines: Array(5001).fill({}) }, 'sales[0].lines'],
  ['over 1 MiB of multi-byte text', { receiptText: '領'.repeat(350_000) }, 'sales[0]'],
])('refuses a sale with %s', (_description, overrides, path) => {
  expect(getError({ sales: [buildSale(overrides)] })).toEqual({
    code: 'limit-exceeded',
    paths: [path],
  });
});
