import Big from 'big.js';

import { addDays } from '@contract/businessDate';
import { COLLECTION_NAMES } from '@contract/collections';

import { createPublishedShop, sumBy } from '../../test/support/publishedShop';
import { createBooks } from './books/books';
import { DATASET_SIZES, DEMO_BRANCHES } from './demoBranches';

const NOW = '2027-01-08T14:42:00.000Z';
const NEXT_DAY = '2027-01-09T14:42:00.000Z';
const SEED = 7;

function runEveryOperation({ shop, publishRequest, getRecords }) {
  const oldCustomerSale = getRecords('sales').findLast((sale) => sale.customerId);
  publishRequest(shop.recordSale({ total: '650', paid: '260' }));
  publishRequest(shop.sellToLowStock());
  publishRequest(shop.createHeartbeat({ now: NEXT_DAY }));
  publishRequest(shop.restockProduct());
  publishRequest(shop.openDue({ amount: '90' }));
  publishRequest(shop.settleDue());
  publishRequest(shop.deleteSale({ saleId: oldCustomerSale.id }));
  for (let index = 0; index < 40; index++) publishRequest(shop.recordRandomSale());
  publishRequest(shop.deleteSale({ saleId: shop.getOverview().recentSales[0].id }));
}

const cases = DEMO_BRANCHES.flatMap((demoBranch) => {
  const branch = { ...demoBranch, size: DATASET_SIZES.small };
  return [
    { branch, stage: 'the backfill', now: NOW },
    { branch, stage: 'every operation', now: NEXT_DAY, runOperations: runEveryOperation },
  ];
});

describe.each(cases)('$branch.name after $stage', ({ branch, now, runOperations }) => {
  const published = createPublishedShop({ branch, seed: SEED, now: NOW });
  runOperations?.(published);
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, published.getRecords(name)]),
  );
  const { sales, products, accounts, cashflow, parties, ledger, reports } = records;
  const [snapshot] = records.snapshot;
  const today = now.slice(0, 10);
  const opening = createBooks(branch, SEED, today);

  const getProduct = (id) => products.find((product) => product.id === id);
  const getEntries = (kind) => ledger.filter((entry) => entry.partyId.startsWith(kind));
  const getRevenue = (sale) => Big(sale.total).minus(sale.tax);
  const getLineCost = (line) => Big(getProduct(line.productId).cost).times(line.qty);
  const getProfit = (sale) =>
    getRevenue(sale).minus(
      sumBy(sale.lines, (line) => getLineCost(line).round(branch.fractionDigits)),
    );
  const getSalesSince = (date) => sales.filter((sale) => sale.businessDate >= date);
  const getSoldQuantity = (periodSales, productId) =>
    sumBy(
      periodSales.flatMap((sale) => sale.lines),
      (line) => (line.productId === productId ? line.qty : 0),
    );

  it('totals each sale from its lines', () => {
    for (const sale of sales) {
      const subtotal = sumBy(sale.lines, (line) =>
        Big(line.unitPrice).times(line.qty).round(branch.fractionDigits),
      );
      expect(Big(subtotal).minus(sale.discount).plus(sale.tax)).toEqual(Big(sale.total));
    }
  });

  it("has a snapshot that matches today's sales and the customers' balances", () => {
    const todaySales = getSalesSince(today);
    const debtors = parties.filter((party) => party.kind === 'customer' && party.balance > 0);
    expect(snapshot).toMatchObject({
      date: today,
      salesCount: todaySales.length,
      salesTotal: sumBy(todaySales, (sale) => sale.total),
      revenue: sumBy(todaySales, getRevenue),
      profit: sumBy(todaySales, getProfit),
      customerDuesTotal: sumBy(debtors, (party) => party.balance),
    });
  });

  it('has customer dues that equal the unpaid parts of all sales', () => {
    expect(sumBy(sales, (sale) => Big(sale.total).minus(sale.paid))).toBe(
      snapshot.customerDuesTotal,
    );
  });

  it.each([
    ['today', today, 1],
    ['d7', addDays(today, -6), 7],
    ['d30', addDays(today, -29), 30],
    ['month', '2027-01-01', 31],
  ])('derives the %s report from the sales', (period, startDate, offsetDays) => {
    const report = reports.find((candidate) => candidate.period === period);
    const periodSales = getSalesSince(startDate);
    const previousEnd = addDays(today, -offsetDays) + now.slice(10);
    const previousSales = getSalesSince(addDays(startDate, -offsetDays)).filter(
      (sale) => sale.createdAt <= previousEnd,
    );
    const quantities = products.map(({ id }) => getSoldQuantity(periodSales, id));
    expect(report).toMatchObject({
      salesCount: periodSales.length,
      revenue: sumBy(periodSales, getRevenue),
      profit: sumBy(periodSales, getProfit),
      prevRevenue: sumBy(previousSales, getRevenue),
      prevProfit: sumBy(previousSales, getProfit),
      topProducts: quantities
        .filter((qty) => qty > 0)
        .sort((left, right) => right - left)
        .slice(0, 5)
        .map((qty) => ({ qty })),
    });
    expect(sumBy(report.series, (point) => point.revenue)).toBe(report.revenue);
  });

  it('derives sold7d from the sale lines of the last seven days', () => {
    const weekSales = getSalesSince(addDays(today, -6));
    for (const { id, sold7d } of products) expect(sold7d).toBe(getSoldQuantity(weekSales, id));
  });

  it('values its stock at the opening value plus purchases less the cost of sales', () => {
    const getStockValue = (items) => sumBy(items, ({ cost, stock }) => Big(cost).times(stock));
    const expectedValue = Big(getStockValue(opening.products))
      .plus(sumBy(getEntries('supplier'), (entry) => entry.credit))
      .minus(sumBy(sales, (sale) => sumBy(sale.lines, getLineCost)));
    expect(getStockValue(products)).toBe(expectedValue.toFixed());
  });

  it("ends each ledger at its party's balance, in the server's order", () => {
    for (const party of parties) {
      const entries = ledger
        .filter((entry) => entry.partyId === party.id)
        .sort((left, right) => (left.date + left.sortKey < right.date + right.sortKey ? -1 : 1));
      let balance = Big(0);
      for (const { debit, credit, runningBalance } of entries) {
        balance = balance.plus(
          party.kind === 'customer' ? Big(debit).minus(credit) : Big(credit).minus(debit),
        );
        expect(runningBalance).toBe(balance.toFixed());
      }
      expect(party.balance).toBe(balance.toFixed());
    }
  });

  it("counts walk-in sales and customer payments as each day's inflow", () => {
    const receipts = [
      ...sales.filter((sale) => !sale.customerId && sale.total > 0),
      ...getEntries('customer'),
    ];
    for (const { date, inflow } of cashflow) {
      const dayReceipts = receipts.filter((record) => record.businessDate === date);
      expect(inflow).toBe(sumBy(dayReceipts, (record) => record.total ?? record.credit));
    }
  });

  it("counts expenses, supplier payments and refunds as today's outflow", () => {
    const payments = getEntries('supplier').filter((entry) => entry.businessDate === today);
    const refunds = getSalesSince(today).filter((sale) => sale.total < 0);
    const expectedOutflow = Big(snapshot.expenses)
      .plus(sumBy(payments, (entry) => entry.debit))
      .minus(sumBy(refunds, (sale) => sale.total));
    expect(cashflow.find((day) => day.date === today).outflow).toBe(expectedOutflow.toFixed());
  });

  it('changes the total of its accounts by the net cash flow', () => {
    const getTotal = (items) => Big(sumBy(items, (account) => account.balance));
    const change = getTotal(accounts).minus(getTotal(Object.values(opening.accounts)));
    expect(change.toFixed()).toBe(sumBy(cashflow, (day) => Big(day.inflow).minus(day.outflow)));
  });
});
