import { getBusinessDate } from '@contract/businessDate';
import type { CollectionName } from '@contract/collections';
import type { PosRecord } from '@contract/pos/publishRequest';

export const DEFAULT_BRANCH = {
  name: 'Harbor Street',
  currency: 'USD',
  timeZone: 'America/New_York',
  dayStartHour: 0,
};

const getNow = () => new Date(Date.now()).toISOString();
const getToday = () => getBusinessDate(Date.now(), DEFAULT_BRANCH);

/** A builder's default id is constant, so a second record needs its own `id`. */
function defineBuilder<Name extends CollectionName>(
  getDefaults: (overrides: Partial<PosRecord<Name>>) => PosRecord<Name>,
) {
  return (overrides: Partial<PosRecord<Name>> = {}): PosRecord<Name> => ({
    ...getDefaults(overrides),
    ...overrides,
  });
}

/** A fully paid sale whose other amounts follow `total`. */
export const buildSale = defineBuilder<'sales'>(({ total = '100' }) => ({
  id: 'sale-1',
  number: 'S-1001',
  createdAt: getNow(),
  customerId: null,
  subtotal: total,
  tax: '0',
  discount: '0',
  total,
  paid: total,
  paymentStatus: 'paid',
  lines: [
    { productId: 'product-1', name: 'Oat milk', qty: '1', unitPrice: total, lineTotal: total },
  ],
  receiptText: 'Harbor Street\nThank you',
}));

export const buildProduct = defineBuilder<'products'>(() => ({
  id: 'product-1',
  name: 'Oat milk',
  sku: 'SKU-1',
  barcode: null,
  unit: 'pcs',
  price: '4.5',
  cost: '3',
  stock: '20',
  reorderLevel: '5',
  sold7d: '0',
  isStockTracked: true,
}));

export const buildParty = defineBuilder<'parties'>(() => ({
  id: 'party-1',
  kind: 'customer',
  name: 'Corner Cafe',
  balance: '0',
}));

export const buildLedgerEntry = defineBuilder<'ledger'>(() => ({
  id: 'entry-1',
  partyId: 'party-1',
  date: getNow(),
  memo: 'Sale S-1001',
  debit: '100',
  credit: '0',
  runningBalance: '100',
}));

export const buildAccount = defineBuilder<'accounts'>(() => ({
  id: 'account-1',
  kind: 'register',
  name: 'Front register',
  balance: '250',
}));

export const buildCashFlowDay = defineBuilder<'cashflow'>(() => ({
  date: getToday(),
  inflow: '500',
  outflow: '200',
}));

export const buildReport = defineBuilder<'reports'>(() => ({
  period: 'today',
  revenue: '1000',
  profit: '300',
  salesCount: 12,
  prevRevenue: '800',
  prevProfit: '250',
  series: [{ date: getToday(), revenue: '1000', profit: '300' }],
  topProducts: [{ productId: 'product-1', name: 'Oat milk', qty: '8' }],
}));

export const buildSnapshot = defineBuilder<'snapshot'>(() => ({
  date: getToday(),
  salesTotal: '1080',
  salesCount: 12,
  revenue: '1000',
  profit: '300',
  expenses: '150',
  customerDuesTotal: '420',
  pendingPoCount: 2,
  generatedAt: getNow(),
}));
