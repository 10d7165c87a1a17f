import { createMemoryServer } from '../../../test/fakes/memoryServer';
import { buildLedgerEntry, buildProduct, buildSale } from '../../../test/fakes/recordBuilders';
import { DAY_MS } from '../time';

const NOW = '2027-06-02T02:30:00.000Z';

let pos;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  pos = createMemoryServer().createBranch();
});

it('does not rewrite a record whose decimals are spelled differently', () => {
  const { updatedAt } = pos.publish({ products: [buildProduct({ price: '12.50' })] });
  const response = pos.publish({ products: [buildProduct({ price: 12.5 })] });
  expect(response).toMatchObject({ writtenCount: 0, unchangedCount: 1 });
  expect(pos.getDocuments('products')).toMatchObject([{ updatedAt }]);
});

it('increases updatedAt when the clock goes back', () => {
  const first = pos.publish({});
  jest.setSystemTime(Date.now() - 5000);
  expect(Date.parse(pos.publish({}).updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
});

it("assigns a sale to the store's day", () => {
  pos.updateBranch({ dayStartHour: 4 });
  pos.publish({ sales: [buildSale({ createdAt: '2027-05-29 01:30' })] });
  expect(pos.getDocuments('sales')).toMatchObject([{ businessDate: '2027-05-28' }]);
});

it('replaces a deleted record with a tombstone', () => {
  pos.publish({ sales: [buildSale()] });
  const { updatedAt } = pos.publish({ deletedIds: { sales: ['sale-1'] } });
  expect(pos.getDocuments('sales')).toEqual([
    { id: 'sale-1', isDeleted: true, updatedAt, previousPartitionKeys: ['2027-06-01'] },
  ]);
});

it('counts the deletion of a deleted or unknown record as unchanged', () => {
  pos.publish({ products: [buildProduct()] });
  pos.publish({ deletedIds: { products: ['product-1'] } });
  const response = pos.publish({ deletedIds: { products: ['product-1', 'unknown'] } });
  expect(response).toMatchObject({ writtenCount: 0, unchangedCount: 2 });
});

it('keeps every business date of a sale across a deletion', () => {
  pos.publish({ sales: [buildSale({ createdAt: '2027-05-30 12:00' })] });
  pos.publish({ deletedIds: { sales: ['sale-1'] } });
  pos.publish({ sales: [buildSale({ createdAt: '2027-05-31 12:00' })] });
  expect(pos.getDocuments('sales')[0].previousPartitionKeys).toEqual(['2027-05-30', '2027-05-31']);
});

it('keeps every party of a ledger entry', () => {
  for (const partyId of ['a', 'b', 'a']) pos.publish({ ledger: [buildLedgerEntry({ partyId })] });
  expect(pos.getDocuments('ledger')[0].previousPartitionKeys).toEqual(['a', 'b']);
});

it('orders ledger entries by first publication, also after an edit', () => {
  pos.publish({ ledger: [buildLedgerEntry({ id: 'c' }), buildLedgerEntry({ id: 'b' })] });
  pos.publish({ ledger: [buildLedgerEntry({ id: 'a' }), buildLedgerEntry({ id: 'c', memo: '' })] });
  const entries = pos
    .getDocuments('ledger')
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  expect(entries.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

it.each([
  [100 * DAY_MS, { writtenCount: 2, skippedCount: 0 }],
  [100 * DAY_MS + 1, { writtenCount: 0, skippedCount: 2 }],
])('counts a new sale and ledger entry aged %d ms as %j', (ageMs, expected) => {
  const body = { sales: [buildSale()], ledger: [buildLedgerEntry()] };
  jest.advanceTimersByTime(ageMs);
  expect(pos.publish(body)).toMatchObject(expected);
});

it('updates a stored sale that is backdated past the retention period', () => {
  pos.publish({ sales: [buildSale()] });
  pos.publish({ sales: [buildSale({ createdAt: '2026-06-01 12:00' })] });
  expect(pos.getDocuments('sales')).toMatchObject([{ businessDate: '2026-06-01' }]);
});
