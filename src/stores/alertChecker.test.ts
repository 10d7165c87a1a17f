import { buildProduct, buildSale } from '../../test/fakes/recordBuilders';
import {
  createAlertPhone,
  getNotificationTitles,
  publishRecords,
  publishSale,
  startAlertPhone,
} from '../../test/support/alertPhone';
import {
  blockRequests,
  failRequests,
  flushTasks,
  getBranch,
  readCachedIds,
  startEffects,
  syncBranch,
} from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

const isAlertsRequest = ({ collection }) => collection === 'alerts';

async function startPhoneWithoutListener() {
  const phone = await createAlertPhone();
  const session = await getBranch(phone.runtime, phone.pos).connection.getSession();
  session.watchBranch = () => () => {};
  startEffects(phone.runtime);
  return phone;
}

it('notifies of an alert that only a sync has loaded', async () => {
  const { pos, services, runtime } = await startPhoneWithoutListener();
  await publishSale(pos);

  await syncBranch(runtime, pos);
  await flushTasks();

  expect(getNotificationTitles(services)).toHaveLength(1);
});

it('checks the branch that a push message names', async () => {
  const { pos, services } = await startPhoneWithoutListener();
  await publishSale(pos);

  services.push.emitMessage({ branchId: pos.branchId });
  await flushTasks();

  expect(getNotificationTitles(services)).toHaveLength(1);
});

it('notifies once when all sources report one alert', async () => {
  const { pos, services, runtime } = await startAlertPhone({ syncMode: 'live' });

  pos.publish({ sales: [buildSale({ total: '650' })] });
  services.push.emitMessage({ branchId: pos.branchId });
  await Promise.all([syncBranch(runtime, pos), services.background.runJob(), flushTasks()]);

  expect(getNotificationTitles(services)).toHaveLength(1);
});

it('loads no business records in manual mode', async () => {
  const { pos, runtime } = await startAlertPhone();
  await publishSale(pos);
  expect(await readCachedIds(runtime, pos, 'alerts')).toHaveLength(1);
  expect(await readCachedIds(runtime, pos, 'sales')).toEqual([]);
});

it('does not wait for a running sync', async () => {
  const { server, pos, services } = await startAlertPhone({ syncMode: 'live' });
  blockRequests(server, (request) => !isAlertsRequest(request));

  await publishSale(pos);

  expect(getNotificationTitles(services)).toHaveLength(1);
});

it('retries a failed check', async () => {
  const { server, pos, services } = await startAlertPhone();
  failRequests(server);
  await publishSale(pos);
  expect(getNotificationTitles(services)).toEqual([]);

  server.setRequestHook(null);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getNotificationTitles(services)).toHaveLength(1);
});

it('leaves no notification or stored state when the branch is unpaired during a check', async () => {
  const { server, pos, services, runtime } = await startAlertPhone();
  await publishRecords(pos, { products: [buildProduct({ stock: '3' })] });
  const { releaseRequests } = blockRequests(server, isAlertsRequest);
  await publishSale(pos);

  await runtime.branches.getState().unpairBranch(pos.branchId);
  releaseRequests();
  await flushTasks();

  expect(getNotificationTitles(services)).toEqual([]);
  expect(await services.keyValueStore.getAllKeys()).toEqual(['settings']);
});
