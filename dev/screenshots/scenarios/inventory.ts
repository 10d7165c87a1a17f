import { getStockStatus, type StockStatus } from '@/domain/stock';

import { buildProduct } from '../../../test/fakes/recordBuilders';
import type { Scenario, ScenarioContext } from '../scenario';
import { openSearchResult } from '../steps';

const SHARED_BARCODE = '036000291452';
const STOCK_STATUSES: StockStatus[] = ['sufficient', 'low', 'out', 'untracked'];

const createSegmentStep =
  (name: string) =>
  ({ page }: ScenarioContext) =>
    page.getByRole('tab', { name }).click();

function openProduct(context: ScenarioContext, status: StockStatus) {
  const product = context.getRecords('products').find((each) => getStockStatus(each) === status);
  return openSearchResult(context, product?.sku);
}

function publishProductsWithSharedBarcode({ controls }: ScenarioContext) {
  const products = ['Lemon soda 330 ml', 'Lemon soda 330 ml, chilled'].map((name, index) =>
    buildProduct({ id: name, name, sku: `BEV-090${index}`, barcode: SHARED_BARCODE }),
  );
  return controls.publishRecords({ products });
}

const scanSharedBarcode = ({ controls }: ScenarioContext) => controls.scanText(SHARED_BARCODE);

const listScenarios: Scenario[] = [
  { name: 'all', state: 'synced' },
  { name: 'low-stock', state: 'synced', steps: createSegmentStep('Low stock') },
  { name: 'fast-selling', state: 'synced', steps: createSegmentStep('Fast selling') },
  {
    name: 'no-match',
    state: 'synced',
    steps: ({ page }) => page.getByRole('searchbox').fill('lawn mower'),
  },
  { name: 'empty', state: 'empty' },
  {
    name: 'nothing-to-reorder',
    state: 'empty',
    beforeLaunch: publishProductsWithSharedBarcode,
    steps: createSegmentStep('Low stock'),
  },
  { name: 'loading', state: 'synced', beforeLaunch: ({ controls }) => controls.hangFileReads() },
  { name: 'no-cache', state: 'noCache', beforeLaunch: ({ controls }) => controls.setOnline(false) },
  { name: 'extreme', state: 'extreme' },
];

export const scenarios: Scenario[] = [
  ...listScenarios.map((scenario) => ({ ...scenario, path: '/inventory' })),
  ...STOCK_STATUSES.map((status): Scenario => ({
    name: `product-${status}`,
    state: 'synced',
    path: '/inventory',
    steps: (context) => openProduct(context, status),
  })),
  { name: 'product-extreme', state: 'extreme', path: '/product?id=product-0' },
  { name: 'product-negative', state: 'extreme', path: '/product?id=product-5' },
  { name: 'product-not-found', state: 'synced', path: '/product?id=deleted' },
  { name: 'barcode', state: 'synced', path: '/barcode' },
  { name: 'barcode-unknown', state: 'synced', path: '/barcode', steps: scanSharedBarcode },
  {
    name: 'barcode-several',
    state: 'empty',
    path: '/barcode',
    beforeLaunch: publishProductsWithSharedBarcode,
    steps: scanSharedBarcode,
  },
];
