import { buildParty, buildProduct, buildSale } from '../../test/fakes/recordBuilders';
import {
  getNotificationTitles,
  publishRecords,
  publishSale,
  startAlertPhone,
} from '../../test/support/alertPhone';

beforeEach(() => jest.useFakeTimers());

it('names the amount, number and branch of a large sale', async () => {
  const { pos, services } = await startAlertPhone();

  await publishSale(pos);

  expect(services.push.notifications).toMatchObject([
    { title: 'Large sale: $650.00', body: 'S-1001 · Harbor Street', channel: 'largeSale' },
  ]);
});

it('notifies of low stock again only after a recovery', async () => {
  const { pos, services } = await startAlertPhone();

  for (const stock of ['3', '2', '20', '0']) {
    await publishRecords(pos, { products: [buildProduct({ stock })] });
  }

  expect(getNotificationTitles(services)).toEqual(['Oat milk is low', 'Oat milk is out of stock']);
});

it('notifies when a due opens and when it is settled', async () => {
  const { pos, services } = await startAlertPhone();

  for (const balance of ['212.4', '100', '0']) {
    await publishRecords(pos, { parties: [buildParty({ balance })] });
  }

  expect(getNotificationTitles(services)).toEqual([
    'Corner Cafe owes $212.40',
    'Corner Cafe settled their balance',
  ]);
});

it.each([
  [5, Array(5).fill('Large sale: $650.00')],
  [6, ['6 new alerts at Harbor Street']],
])('summarizes only more than five alerts: %i', async (length, expectedTitles) => {
  const { pos, services } = await startAlertPhone();
  const sales = Array.from({ length }, (_, index) => buildSale({ id: `${index}`, total: '650' }));

  await publishRecords(pos, { sales });

  expect(getNotificationTitles(services)).toEqual(expectedTitles);
});

it.each([
  [1, 'Large sale'],
  [6, 'New alerts'],
])('leaves figures and names out of %i alerts under the app lock', async (length, title) => {
  const { pos, services } = await startAlertPhone({ isAppLockEnabled: true });
  const sales = Array.from({ length }, (_, index) => buildSale({ id: `${index}`, total: '650' }));

  await publishRecords(pos, { sales });

  expect(services.push.notifications).toMatchObject([
    { title, body: 'Open Tillsight to see the details.' },
  ]);
});
