import Big from 'big.js';

import type { BranchProfile } from '@contract/branch';
import { addDays, getBusinessDate } from '@contract/businessDate';
import type { PublishRequestBody } from '@contract/pos/publishRequest';
import { PAYMENT_STATUSES, REPORT_PERIODS, type AlertType } from '@contract/records';

import { buildSale, DEFAULT_BRANCH } from '../../../test/fakes/recordBuilders';
import { START_TIME } from '../clock';

export const EXTREME_PROFILE: BranchProfile = {
  ...DEFAULT_BRANCH,
  id: 'extreme',
  name: 'Northwestern Metropolitan Wholesale and Retail Distribution Centre 中野本店',
  largeSaleThreshold: '100000000000',
};

const NAMES = [
  'International Consolidated Hospitality, Catering and Restaurant Supplies of Greater New York',
  '北海道産有機栽培特別純米大吟醸ギフトセット化粧箱入り業務用',
  'شركة الخليج العربي للتجارة العامة والمقاولات والمواد الغذائية',
  'Donaudampfschifffahrtsgesellschaftskapitänsmützenfabrik',
  'ঢাকা পাইকারি ও খুচরা খাদ্যসামগ্রী সরবরাহকারী প্রতিষ্ঠান',
  'Торговый дом «Северо-Западные продовольственные поставки» 🍞',
];
const CUSTOMER_COUNT = 4;
const AMOUNT = '987654321098.76';
const SMALLER_AMOUNT = '123456789012.34';
const QUANTITY = '1234567.125';
const TODAY = getBusinessDate(START_TIME, EXTREME_PROFILE);
const PERIOD_DAY_COUNTS = { today: 1, d7: 7, d30: 30, month: Number(TODAY.slice(-2)) };
const PAID_AMOUNTS = { paid: AMOUNT, partial: SMALLER_AMOUNT, unpaid: '0', refunded: AMOUNT };
const ALERT_TARGETS: { type: AlertType; refId: string }[] = [
  { type: 'lowStock', refId: 'product-2' },
  { type: 'dueOpened', refId: 'party-0' },
  { type: 'dueSettled', refId: 'party-2' },
  { type: 'largeSale', refId: 'sale-0' },
];

/** Returns an amount with 12 integer digits, which is negative for every third `index`. */
function getAmount(index: number): string {
  const amount = new Big(SMALLER_AMOUNT).times(8 - (index % 7));
  return (index % 3 === 2 ? amount.neg() : amount).toFixed();
}

const getInstant = (index: number) => new Date(START_TIME - (index + 1) * 3_600_000).toISOString();

const listDates = (dayCount: number) =>
  Array.from({ length: dayCount }, (_, index) => addDays(TODAY, index + 1 - dayCount));

const SOLD_PRODUCTS = NAMES.map((name, index) => ({
  productId: `product-${index}`,
  name,
  qty: new Big(QUANTITY).times(NAMES.length - index).toFixed(),
}));

/** Stresses the layout; its figures do not reconcile. Ids count from `sale-0`, `party-0` and so on. */
export const EXTREME_REQUEST: PublishRequestBody = {
  isBackfill: true,
  snapshot: {
    date: TODAY,
    salesTotal: AMOUNT,
    salesCount: 1_234_567,
    revenue: AMOUNT,
    profit: `-${SMALLER_AMOUNT}`,
    expenses: AMOUNT,
    customerDuesTotal: AMOUNT,
    pendingPoCount: 123_456,
    generatedAt: new Date(START_TIME).toISOString(),
  },
  sales: PAYMENT_STATUSES.map((paymentStatus, index) =>
    buildSale({
      id: `sale-${index}`,
      number: `INV/NORTHWEST/REGISTER-12/2027/00000012345${index}`,
      createdAt: getInstant(index),
      customerId: `party-${index}`,
      tax: SMALLER_AMOUNT,
      discount: SMALLER_AMOUNT,
      total: AMOUNT,
      paid: PAID_AMOUNTS[paymentStatus],
      paymentStatus,
      lines: SOLD_PRODUCTS.map((line, lineIndex) => ({
        ...line,
        unitPrice: SMALLER_AMOUNT,
        lineTotal: getAmount(lineIndex),
      })),
      receiptText: NAMES.map((name) => `${name}  ${AMOUNT}`).join('\n'),
    }),
  ),
  products: NAMES.map((name, index) => ({
    id: `product-${index}`,
    name,
    sku: `WAREHOUSE-NORTHWEST-AISLE-12-SHELF-0000${index}`,
    barcode: `400638133393${index}`,
    unit: index % 2 ? 'キログラム' : 'shrink-wrapped pallets',
    price: AMOUNT,
    cost: SMALLER_AMOUNT,
    stock: new Big(QUANTITY).times(3 - index).toFixed(),
    reorderLevel: QUANTITY,
    sold7d: QUANTITY,
  })),
  accounts: NAMES.map((name, index) => ({
    id: `account-${index}`,
    kind: index % 2 ? 'bank' : 'register',
    name,
    balance: getAmount(index),
  })),
  cashflow: listDates(30).map((date, index) => ({
    date,
    inflow: new Big(getAmount(index)).abs().toFixed(),
    outflow: SMALLER_AMOUNT,
  })),
  parties: NAMES.map((name, index) => ({
    id: `party-${index}`,
    kind: index < CUSTOMER_COUNT ? 'customer' : 'supplier',
    name,
    balance: getAmount(index),
  })),
  ledger: NAMES.flatMap((_, partyIndex) =>
    NAMES.map((memo, index) => ({
      id: `entry-${partyIndex}-${index}`,
      partyId: `party-${partyIndex}`,
      date: getInstant(index),
      memo,
      debit: index % 2 ? '0' : AMOUNT,
      credit: index % 2 ? SMALLER_AMOUNT : '0',
      runningBalance: getAmount(partyIndex + index),
    })),
  ),
  reports: REPORT_PERIODS.map((period) => ({
    period,
    revenue: AMOUNT,
    profit: `-${SMALLER_AMOUNT}`,
    salesCount: 1_234_567,
    prevRevenue: QUANTITY,
    prevProfit: AMOUNT,
    series: listDates(PERIOD_DAY_COUNTS[period]).map((date, index) => ({
      date,
      revenue: getAmount(3 * index),
      profit: getAmount(index + 2),
    })),
    topProducts: SOLD_PRODUCTS,
  })),
  alerts: ALERT_TARGETS.map((target, index) => ({
    ...target,
    id: `alert-${index}`,
    amount: target.type === 'lowStock' ? null : AMOUNT,
    title: NAMES.slice(index, index + 2).join(' '),
    createdAt: getInstant(index),
  })),
};
