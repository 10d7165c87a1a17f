import { subtractDecimals } from '@contract/decimal';

import { createShop } from '../createShop';
import { DATASET_SIZES, DEMO_BRANCHES } from '../demoBranches';
import { createPublishedShop, sumBy } from '../testing/publishedShop';

const [harborStreet, nakano, waterfront] = DEMO_BRANCHES;
const OPTIONS = {
  branch: harborStreet,
  seed: 3,
  now: '2027-01-08T20:42:00Z',
  size: DATASET_SIZES.small,
  dayCount: 8,
};

test.each([
  ['0.01', harborStreet],
  ['123.45', harborStreet],
  ['9999999.99', harborStreet],
  ['84001', nakano],
  ['1.235', waterfront],
])('a sale of %s raises salesTotal by exactly that amount', (total, branch) => {
  const shop = createShop({ ...OPTIONS, branch });
  const previousTotal = shop.getOverview().snapshot.salesTotal;
  const { snapshot } = shop.recordSale({ total });
  expect(subtractDecimals(snapshot.salesTotal, previousTotal)).toBe(total);
});

test('a partly paid sale leaves its balance with a customer', () => {
  expect(createShop(OPTIONS).recordSale({ total: '100', paid: '40' })).toMatchObject({
    sales: [{ total: '100', paid: '40', paymentStatus: 'partial' }],
    parties: [{ balance: '60' }],
  });
});

test.each([' 12.50 ', '１２．５'])('the amount "%s" is accepted', (total) => {
  expect(createShop(OPTIONS).recordSale({ total }).sales[0].total).toBe('12.5');
});

test.each([
  ['recordSale', { total: '' }, 'must be a number such as 1250.00'],
  ['recordSale', { total: '1,250' }, 'with no commas'],
  ['recordSale', { total: '-5' }, 'cannot be negative'],
  ['recordSale', { total: '0' }, 'must be more than 0'],
  ['recordSale', { total: '1.234' }, 'USD has 2'],
  ['recordSale', { total: '99999999999999' }, 'cannot be more than'],
  ['recordSale', { total: '5', paid: '6' }, 'more than the sale amount'],
  ['openDue', { amount: '5', customerId: 'unknown' }, 'no customer "unknown"'],
  ['deleteSale', { saleId: 'unknown' }, 'no sale "unknown"'],
])('%s refuses %j and changes nothing', (operation, options, expectedMessage) => {
  const shop = createShop(OPTIONS);
  expect(() => shop[operation](options)).toThrow(expectedMessage);
  expect(shop.hasUnpublishedChanges()).toBe(false);
});

test('a product alerts again after a restock', () => {
  const { shop, publish, getRecords } = createPublishedShop(OPTIONS);
  publish(shop.sellToLowStock());
  const productId = getRecords('alerts')[0].refId;
  publish(shop.restockProduct({ productId }));
  publish(shop.sellToLowStock({ productId }));
  expect(getRecords('alerts').map((alert) => alert.type)).toEqual(['lowStock', 'lowStock']);
});

test('opening and settling a due raises one alert each', () => {
  const { shop, publish, getRecords } = createPublishedShop(OPTIONS);
  publish(shop.openDue({ amount: '90' }));
  publish(shop.settleDue({ customerId: getRecords('alerts')[0].refId }));
  expect(getRecords('alerts').map((alert) => alert.type)).toEqual(['dueOpened', 'dueSettled']);
});

test('deleting a sale restores the figures from before it', () => {
  const shop = createShop(OPTIONS);
  const expectedOverview = shop.getOverview();
  shop.deleteSale({ saleId: shop.recordSale({ total: '650', paid: '260' }).sales[0].id });
  expect(shop.getOverview()).toEqual(expectedOverview);
});

test('an upload in progress does not restore a sale deleted during it', () => {
  const shop = createShop({ ...OPTIONS, dayCount: 90 });
  const upload = shop.iterateHistoryRequests();
  upload.next();
  shop.deleteSale({ saleId: 'sale-10001' });
  const uploadedIds = [...upload].flatMap((request) => request.sales.map((sale) => sale.id));
  expect(uploadedIds).toContain('sale-10002');
  expect(uploadedIds).not.toContain('sale-10001');
});

test('a heartbeat after midnight opens the next day', () => {
  const { snapshot } = createShop(OPTIONS).createHeartbeat({ now: '2027-01-09T00:01-05:00' });
  expect(snapshot).toMatchObject({ date: '2027-01-09', salesTotal: '0', salesCount: 0 });
});

test('heartbeats carry the products of a new day that exceed one request', () => {
  const size = { ...DATASET_SIZES.typical, saleCount: 27_000, productCount: 5000 };
  const { shop, publish, getRecords } = createPublishedShop({ ...OPTIONS, size, dayCount: 2 });
  publish(shop.createHeartbeat({ now: '2027-01-16T12:00Z' }));
  expect(shop.hasUnpublishedChanges()).toBe(true);
  while (shop.hasUnpublishedChanges()) publish(shop.createHeartbeat());
  expect(sumBy(getRecords('products'), (product) => product.sold7d)).toBe('0');
});
