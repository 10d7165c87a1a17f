import type { Sale } from '@contract/documents';

import { buildSale } from '../../../test/fakes/recordBuilders';
import { START_TIME } from '../clock';
import type { GetRecords, Scenario, ScenarioContext } from '../scenario';
import { openSearchResult } from '../steps';

const LONG_SALE_LINES = Array.from({ length: 5000 }, (_, index) => ({
  productId: `product-${index}`,
  name: `Spare part ${index + 1}`,
  qty: '1',
  unitPrice: '2',
  lineTotal: '2',
}));

function createPathGetter(isMatch: (sale: Sale) => boolean, branchId?: string) {
  return (getRecords: GetRecords) => {
    const sale = getRecords('sales', branchId).findLast(isMatch);
    return `/sale?id=${encodeURIComponent(sale?.id ?? '')}&date=${sale?.businessDate}`;
  };
}

const openReceipt = ({ page }: ScenarioContext) =>
  page.getByRole('tab', { name: 'Receipt' }).click();

/** Publishes a sale that the demo branch does not have, and opens it. */
function createPublishedScenario(
  name: string,
  overrides: Parameters<typeof buildSale>[0],
  segment: 'Details' | 'Receipt',
): Scenario {
  const sale = buildSale({ id: name, createdAt: new Date(START_TIME).toISOString(), ...overrides });
  return {
    name,
    state: 'synced',
    path: `/sale?id=${name}`,
    beforeLaunch: ({ controls }) => controls.publishRecords({ isBackfill: true, sales: [sale] }),
    steps: ({ page }) => page.getByRole('tab', { name: segment }).click(),
  };
}

function openPartialSale(context: ScenarioContext) {
  const sale = context
    .getRecords('sales')
    .findLast(({ paymentStatus, lines }) => paymentStatus === 'partial' && lines.length === 3);
  return openSearchResult(context, sale?.number);
}

export const scenarios: Scenario[] = [
  { name: 'partial', state: 'synced', path: '/sales', steps: openPartialSale },
  {
    name: 'receipt',
    state: 'synced',
    path: '/sales',
    async steps(context) {
      await openPartialSale(context);
      await openReceipt(context);
    },
  },
  { name: 'return', state: 'synced', path: createPathGetter(({ total }) => Number(total) < 0) },
  { name: 'extreme', state: 'extreme', path: '/sale?id=sale-1' },
  { name: 'extreme-receipt', state: 'extreme', path: '/sale?id=sale-1', steps: openReceipt },
  {
    name: 'deleted',
    state: 'synced',
    path: '/sale?id=deleted',
    steps: ({ page }) => page.getByText('Sale not found').waitFor(),
  },
  {
    name: 'japanese-receipt',
    state: 'allSynced',
    settings: { activeBranchId: 'nakano' },
    path: createPathGetter(({ lines }) => lines.length > 2, 'nakano'),
    steps: openReceipt,
  },
  {
    name: 'not-loaded',
    state: 'noCache',
    path: '/sale?id=pending',
    beforeLaunch: ({ controls }) => controls.hangRequests({ collection: 'sales', afterCount: 3 }),
    steps: ({ page }) => page.getByText('This sale has not loaded yet').waitFor(),
  },
  createPublishedScenario('overpaid', { total: '18.40', paid: '20' }, 'Details'),
  createPublishedScenario(
    'refunded',
    { paymentStatus: 'refunded', customerId: 'deleted' },
    'Details',
  ),
  createPublishedScenario('long', { total: '10000', lines: LONG_SALE_LINES }, 'Details'),
  createPublishedScenario('empty-receipt', { receiptText: '' }, 'Receipt'),
];
