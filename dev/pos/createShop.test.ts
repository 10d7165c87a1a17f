import { isLowStock } from '@contract/alertRules';

import { createParties } from './catalog/createParties';
import { createProducts } from './catalog/createProducts';
import { createShop } from './createShop';
import { DATASET_SIZES, DEMO_BRANCHES } from './demoBranches';
import { createRandom } from './random';

const NOW = '2027-01-08T20:42:00.000Z';
const [harborStreet, , waterfront] = DEMO_BRANCHES;

function generateRequests(overrides = {}) {
  const options = { branch: harborStreet, seed: 1, now: NOW, size: DATASET_SIZES.small };
  return createShop({ ...options, ...overrides }).getBackfillRequests();
}

const collectRecords = (requests, name) => requests.flatMap((request) => request[name] ?? []);
const collectValues = (records, field) => new Set(records.map((record) => record[field]));

describe('a typical store', () => {
  const requests = generateRequests({ size: DATASET_SIZES.typical });
  const [sales, products, parties] = ['sales', 'products', 'parties'].map((name) =>
    collectRecords(requests, name),
  );

  it('has the record counts of its dataset size', () => {
    expect([sales.length, products.length, parties.length]).toEqual([13_500, 2000, 300]);
  });

  it('uploads the dashboard first and the oldest day last', () => {
    expect(requests[0].snapshot.date).toBe('2027-01-08');
    expect(sales[0].createdAt).toMatch(/^2027-01-08/);
    expect(sales.at(-1).createdAt).toMatch(/^2026-10-1[12]/);
  });

  it('has sales of every payment status', () => {
    expect(collectValues(sales, 'paymentStatus')).toEqual(
      new Set(['paid', 'partial', 'unpaid', 'refunded']),
    );
  });

  it('has open sales in each of three months', () => {
    const ages = sales
      .filter((sale) => Number(sale.paid) < Number(sale.total))
      .map((sale) => Math.floor((Date.parse(NOW) - Date.parse(sale.createdAt)) / 86_400_000 / 30));
    expect(new Set(ages)).toEqual(new Set([0, 1, 2]));
  });

  it('has no ledger entry with a zero or negative amount', () => {
    const entries = collectRecords(requests, 'ledger');
    expect(entries.filter(({ debit, credit }) => debit <= 0 && credit <= 0)).toEqual([]);
  });

  it('has mostly settled parties', () => {
    expect(parties.filter((party) => party.balance === '0').length).toBeGreaterThan(200);
  });

  it('has a party in credit', () => {
    expect(parties.some((party) => party.balance < 0)).toBe(true);
  });

  it.each([
    ['low', (product) => isLowStock(product) && product.stock > 0],
    ['empty', (product) => product.isStockTracked && product.stock === '0'],
    ['fractional', (product) => product.stock.includes('.')],
    ['untracked', (product) => !product.isStockTracked],
  ])('has a product with %s stock', (_, isMatch) => {
    expect(products.some(isMatch)).toBe(true);
  });

  it('has UPC-A and EAN-13 barcodes with valid check digits', () => {
    const barcodes = products.flatMap((product) => product.barcode ?? []);
    const getChecksum = (barcode) =>
      [...barcode.padStart(13, '0')].reduce(
        (sum, digit, index) => sum + digit * (index % 2 ? 3 : 1),
        0,
      );
    expect(collectValues(barcodes, 'length')).toEqual(new Set([12, 13]));
    expect(barcodes.filter((barcode) => getChecksum(barcode) % 10 !== 0)).toEqual([]);
  });
});

it('generates the same records from the same seed', () => {
  expect(generateRequests({ dayCount: 5 })).toEqual(generateRequests({ dayCount: 5 }));
});

it('generates different records from another seed', () => {
  expect(generateRequests({ dayCount: 5, seed: 2 })).not.toEqual(generateRequests({ dayCount: 5 }));
});

it('keeps the sales per day at a smaller dayCount', () => {
  const getWeekSaleCount = (dayCount) => generateRequests({ dayCount })[0].reports[1].salesCount;
  expect(getWeekSaleCount(8)).toBe(getWeekSaleCount(90));
});

it('keeps names unique at the large size', () => {
  const branch = { ...harborStreet, size: DATASET_SIZES.large };
  const records = [...createProducts(branch, createRandom(1)), ...createParties(branch).customers];
  expect(collectValues(records, 'name').size).toBe(records.length);
});

it.each(['00:00:00', '03:10:00', '23:59:59'])('has sales today at %s', (time) => {
  const [{ snapshot }] = generateRequests({ now: `2027-01-08T${time}-05:00`, dayCount: 2 });
  expect(snapshot.date).toBe('2027-01-08');
  expect(Number(snapshot.salesTotal)).toBeGreaterThan(0);
});

it('assigns the hours before dayStartHour to the previous day', () => {
  const [{ snapshot }] = generateRequests({ branch: waterfront, now: '2027-01-09T01:30+03:00' });
  expect(snapshot.date).toBe('2027-01-08');
});

it('reports 25 hours on the day that daylight saving time ends', () => {
  const [{ reports }] = generateRequests({ now: '2026-11-01T23:30-05:00', dayCount: 2 });
  expect(reports[0].series).toHaveLength(25);
});
