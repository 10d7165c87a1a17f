import { subtractDecimals } from '@contract/decimal';

import { createPublishedShop, sumBy } from '../../../test/support/publishedShop';
import { createShop } from '../createShop';
import { DATASET_SIZES, DEMO_BRANCHES } from '../demoBranches';

const [harborStreet, nakano, waterfront] = DEMO_BRANCHES;
const OPTIONS = {
  branch: harborStreet,
  seed: 3,
  now: '2027-01-08T20:42:00Z',
  size: DATASET_SIZES.small,
  dayCount: 8,
};

it.each([
  ['0.01', harborStreet],
  ['123.45', harborStreet],
  ['9999999.99', harborStreet],
  ['84001', nakano],
  ['1.235', waterfront],
])('raises salesTotal by exactly the sale amount %s', (total, branch) => {
  const shop = createShop({ ...OPTIONS, branch });
  const previousTotal = shop.getOverview().snapshot.salesTotal;
  const { snapshot } = shop.recordSale({ total });
  expect(subtractDecimals(snapshot.salesTotal, previousTotal)).toBe(total);
});

it('charges the balance of a partly paid sale to a customer', () => {
  expect(createShop(OPTIONS).recordSale({ total: '100', paid: '40' })).toMatchObject({
    sales: [{ total: '100', paid: '40', paymentStatus: 'partial' }],
    parties: [{ balance: '60' }],
  });
});

it.each([' 12.50 ', '１２．５'])('accepts the amount "%s"', (total) => {
  expect(createShop(OPTIONS).recordSale({ total }).sales[0].total).toBe('12.5');
});

it.each([
  ['recordSale', { total: '' }, 'must be a number such as 1250.00'],
  ['recordSale', { total: '1,250' }, 'with no commas'],
  ['recordSale', { total: '-5' }, 'cannot be negative'],
  ['recordSale', { total: '0' }, 'must be more than 0'],
  ['recordSale', { total: '1.234' }, 'USD has 2'],
  ['recordSale', { total: '99999999999999' }, 'cannot be more than'],
  ['recordSale', { total: '5', paid: '6' }, 'more than the sale amount'],
  ['openDue', { amount: '5', customerId: 'unknown' }, 'no customer "unknown"'],
  ['deleteSale', { saleId: 'unknown' }, 'no sale "unknown"'],
])('refuses %s with %j and changes nothing', (operation, options, expectedMessage) => {
  const shop = createShop(OPTIONS);
  expect(() => shop[operation](options)).toThrow(expectedMessage);
  expect(shop.hasUnpublishedChanges()).toBe(false);
});

it('causes a second low-stock alert after a restock', () => {
  const { shop, publishRequest, getRecords } = createPublishedShop(OPTIONS);
  publishRequest(shop.sellToLowStock());
  const productId = getRecords('alerts')[0].refId;
  publishRequest(shop.restockProduct({ productId }));
  publishRequest(shop.sellToLowStock({ productId }));
  expect(getRecords('alerts').map((alert) => alert.type)).toEqual(['lowStock', 'lowStock']);
});

it('causes one alert each for opening and settling a due', () => {
  const { shop, publishRequest, getRecords } = createPublishedShop(OPTIONS);
  publishRequest(shop.openDue({ amount: '90' }));
  publishRequest(shop.settleDue({ customerId: getRecords('alerts')[0].refId }));
  expect(getRecords('alerts').map((alert) => alert.type)).toEqual(['dueOpened', 'dueSettled']);
});

it('restores the previous figures when a sale is deleted', () => {
  const shop = createShop(OPTIONS);
  const expectedOverview = shop.getOverview();
  shop.deleteSale({ saleId: shop.recordSale({ total: '650', paid: '260' }).sales[0].id });
  expect(shop.getOverview()).toEqual(expectedOverview);
});

it('omits a sale that is deleted during an upload', () => {
  const shop = createShop({ ...OPTIONS, dayCount: 90 });
  const upload = shop.iterateHistoryRequests();
  upload.next();
  shop.deleteSale({ saleId: 'sale-10001' });
  const uploadedIds = [...upload].flatMap((request) => request.sales.map((sale) => sale.id));
  expect(uploadedIds).toContain('sale-10002');
  expect(uploadedIds).not.toContain('sale-10001');
});

it('opens the next day on a heartbeat after midnight', () => {
  const { snapshot } = createShop(OPTIONS).createHeartbeat({ now: '2027-01-09T00:01-05:00' });
  expect(snapshot).toMatchObject({ date: '2027-01-09', salesTotal: '0', salesCount: 0 });
});

it('publishes the changes that exceed one request in later heartbeats', () => {
  const size = { ...DATASET_SIZES.typical, saleCount: 27_000, productCount: 5000 };
  const { shop, publishRequest, getRecords } = createPublishedShop({
    ...OPTIONS,
    size,
    dayCount: 2,
  });
  publishRequest(shop.createHeartbeat({ now: '2027-01-16T12:00Z' }));
  expect(shop.hasUnpublishedChanges()).toBe(true);
  while (shop.hasUnpublishedChanges()) publishRequest(shop.createHeartbeat());
  expect(sumBy(getRecords('products'), (product) => product.sold7d)).toBe('0');
});
