import {
  buildCashFlowDay,
  buildProduct,
  buildReport,
  buildSale,
  buildSnapshot,
} from '../../../test/fakes/recordBuilders';
import { parsePublication } from './parsePublication';

const parseChanges = (body) =>
  parsePublication(body, { id: 'harbor', timeZone: 'America/New_York' }).changes;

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
