import { buildProduct } from '../../test/fakes/recordBuilders';
import { createSyncedPhone, getBranch } from '../../test/support/testPhone';
import { inventoryQuery } from './inventory';

/** In name order, and enough to put several products in every partition. */
const PRODUCTS = Array.from({ length: 400 }, (_, index) =>
  buildProduct({ id: `product-${index}`, name: `Item ${1000 + index}`, sold7d: String(index) }),
);

async function loadNames(filter) {
  const { runtime, pos } = await createSyncedPhone({ products: [...PRODUCTS].reverse() });
  const context = { signal: new AbortController().signal, emitPartial: jest.fn() };
  const { entries } = await inventoryQuery.load(getBranch(runtime, pos).cache, filter, context);
  return entries.map(({ product }) => product.name);
}

it('merges the partitions in name order', async () => {
  const names = await loadNames({ segment: 'all', searchText: '' });

  expect(names).toEqual(PRODUCTS.map(({ name }) => name));
});

it('searches within the top 20 of the whole catalog', async () => {
  const names = await loadNames({ segment: 'fastSelling', searchText: '5' });

  expect(names).toEqual(['Item 1395', 'Item 1385']);
});
