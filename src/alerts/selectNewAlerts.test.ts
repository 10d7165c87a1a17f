import { createFakeServices } from '../../test/fakes/fakeServices';
import { buildProduct } from '../../test/fakes/recordBuilders';
import {
  createAlertPhone,
  getNotificationTitles,
  publishRecords,
  publishSale,
  startAlertPhone,
} from '../../test/support/alertPhone';
import { flushTasks, getDaysAgo, preparePhone, startEffects } from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

it('skips a type whose toggle is off', async () => {
  const { pos, services } = await startAlertPhone({
    alerts: { lowStock: true, dues: true, largeSale: false },
  });

  await publishSale(pos);

  expect(getNotificationTitles(services)).toEqual([]);
});

it("uses the desktop's current threshold without a sync", async () => {
  const { pos, services } = await startAlertPhone();

  pos.updateBranch({ largeSaleThreshold: '100' });
  await publishSale(pos, '100');

  expect(getNotificationTitles(services)).toEqual(['Large sale: $100.00']);
});

it('notifies each phone once as a sale grows past their thresholds', async () => {
  const { server, pos, services } = await startAlertPhone();
  const otherServices = createFakeServices(server.backend);
  const otherRuntime = await preparePhone(otherServices, [pos]);
  await otherRuntime.branches.getState().updatePairing(pos.branchId, { largeSaleThreshold: '200' });
  startEffects(otherRuntime);
  await flushTasks();

  await publishSale(pos, '300');
  await publishSale(pos, '650');

  expect(getNotificationTitles(otherServices)).toEqual(['Large sale: $300.00']);
  expect(getNotificationTitles(services)).toEqual(['Large sale: $650.00']);
});

it('skips alerts from before the pairing', async () => {
  const { server, pos } = await createAlertPhone();
  await publishSale(pos);
  const services = createFakeServices(server.backend);
  startEffects(await preparePhone(services, [pos]));

  await publishRecords(pos, {
    products: [buildProduct({ stock: '3' })],
    alerts: [{ id: 'old', type: 'dueOpened', refId: '1', title: '', createdAt: getDaysAgo(3) }],
  });

  expect(getNotificationTitles(services)).toEqual(['Oat milk is low']);
});
