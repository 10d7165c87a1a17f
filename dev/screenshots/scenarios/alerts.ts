import { buildParty, buildProduct, buildSale } from '../../../test/fakes/recordBuilders';
import { START_TIME } from '../clock';
import type { Scenario, ScenarioContext } from '../scenario';
import { createPressStep } from '../steps';

const START_INSTANT = new Date(START_TIME).toISOString();

async function publishAlerts({ controls }: ScenarioContext) {
  const beans = { id: 'beans', name: 'Espresso beans 1 kg', unit: 'bags', reorderLevel: '10' };
  const inn = { id: 'inn', name: 'Tidewater Inn' };
  const deli = { id: 'deli', name: 'Pier 9 Deli', balance: '212.4' };
  const createdAt = START_INSTANT;
  await controls.publishRecords({
    isBackfill: true,
    products: [buildProduct(beans)],
    parties: [buildParty({ ...inn, balance: '80' })],
  });
  await controls.publishRecords({ parties: [buildParty(inn)] });
  const sales = [buildSale({ number: 'R-7731', total: '84000', createdAt })];
  await controls.publishRecords({ sales }, 'nakano');
  await controls.advanceClock(20 * 3_600_000);
  await controls.publishRecords({
    sales: [buildSale({ number: 'INV-20417', total: '650', createdAt })],
    products: [buildProduct({ ...beans, stock: '6' })],
    parties: [buildParty(deli)],
  });
}

const tapNotification =
  (branchId: string) =>
  ({ controls, getRecords }: ScenarioContext) =>
    controls.tapNotification({
      branchId,
      alertId: 'alert',
      type: 'lowStock',
      refId: getRecords('products')[0]?.id ?? '',
      updatedAt: START_INSTANT,
    });

const ALERTS = { state: 'allSynced', path: '/alerts' } as const;
const SETTINGS = { state: 'allSynced', path: '/settings' } as const;

export const scenarios: Scenario[] = [
  {
    name: 'list',
    state: 'allSynced',
    async steps(context) {
      await createPressStep(/^Alerts/)(context);
      await publishAlerts(context);
    },
  },
  { name: 'bell', state: 'allSynced', steps: publishAlerts },
  {
    ...ALERTS,
    name: 'extreme-offline-denied',
    state: 'extreme',
    async beforeLaunch({ controls }) {
      await controls.setNotificationPermission('denied');
      await controls.setOnline(false);
    },
  },
  { ...ALERTS, name: 'empty', state: 'empty' },
  { ...ALERTS, name: 'no-cache', state: 'noCache', settings: { syncMode: 'manual' } },
  {
    name: 'opening',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.hangRequests(),
    steps: tapNotification('harbor-street'),
  },
  {
    name: 'opening-offline',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.setOnline(false),
    steps: tapNotification('harbor-street'),
  },
  { name: 'unpaired', state: 'synced', steps: tapNotification('nakano') },
  {
    name: 'offer',
    state: 'synced',
    beforeLaunch: ({ controls }) => controls.setNotificationPermission('undetermined'),
  },
  {
    ...SETTINGS,
    name: 'settings-denied',
    async beforeLaunch({ controls }) {
      await controls.setNotificationPermission('denied');
      await controls.updateBranch({ largeSaleThreshold: '0' }, 'waterfront');
    },
    steps: ({ page }) => page.getByText('Alerts arrive within').scrollIntoViewIfNeeded(),
  },
  {
    ...SETTINGS,
    name: 'threshold-error',
    async steps({ page }) {
      await page.getByRole('button', { name: 'Large-sale threshold' }).first().click();
      await page.evaluate(() => window.harness.waitUntilStable());
      await page.getByLabel('Amount in USD').fill('1.000');
      await page.getByRole('button', { name: 'Save' }).click();
    },
  },
];
