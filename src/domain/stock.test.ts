import { buildProduct } from '../../test/fakes/recordBuilders';
import { getMarginPercent, getStockStatus, getStockValue, selectFastSelling } from './stock';

const buildEntries = (soldCounts) =>
  soldCounts.map((count, index) => ({ index, product: buildProduct({ sold7d: String(count) }) }));

it.each([
  [{ stock: '5.001', reorderLevel: '5' }, 'sufficient'],
  [{ stock: '5', reorderLevel: '5' }, 'low'],
  [{ stock: '0.25', reorderLevel: '1' }, 'low'],
  [{ stock: '0' }, 'out'],
  [{ stock: '-3' }, 'out'],
  [{ stock: '0', isStockTracked: false }, 'untracked'],
])('gives %j the status %s', (fields, expected) => {
  expect(getStockStatus(buildProduct(fields))).toBe(expected);
});

it.each([
  ['20', '15', '25'],
  ['10', '12', '-20'],
  ['10', '0', '100'],
  ['0', '3', null],
  ['-5', '0', null],
])('gives price %s and cost %s the margin %s', (price, cost, expected) => {
  expect(getMarginPercent(buildProduct({ price, cost }))).toBe(expected);
});

it.each([
  ['6', '15.8', '94.8'],
  ['0.1', '0.2', '0.02'],
  ['-3', '15.8', '0'],
])('values stock %s at cost %s as %s', (stock, cost, expected) => {
  expect(getStockValue(buildProduct({ stock, cost }))).toBe(expected);
});

it('selects the 20 products that sold most', () => {
  const entries = buildEntries(Array.from({ length: 101 }, (_, index) => (index * 37) % 101));

  const soldCounts = selectFastSelling(entries).map(({ product }) => Number(product.sold7d));

  expect(soldCounts).toEqual(Array.from({ length: 20 }, (_, index) => 100 - index));
});

it('omits products without net sales from the fast sellers', () => {
  expect(selectFastSelling(buildEntries([0, -2, 0.5]))).toMatchObject([{ index: 2 }]);
});
