import { getUnreadIds } from '@/queries/alertHistory';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { buildParty, buildProduct, buildSale } from '../../test/fakes/recordBuilders';
import {
  blockRequests,
  closeConnections,
  createSyncedPhone,
  failRequests,
  getBranch,
  getDaysAgo,
  launchRuntime,
  pairBranch,
  preparePhone,
  readCachedIds,
  startEffects,
  syncBranch,
} from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const getTitles = ({ push }) => push.notifications.map(({ title }) => title);
const isAlertsRequest = ({ collection }) => collection === 'alerts';

function createPhone(settings = {}) {
  return createSyncedPhone(
    { products: [buildProduct()], parties: [buildParty()] },
    { branch: { largeSaleThreshold: '500' }, settings: { syncMode: 'manual', ...settings } },
  );
}

async function openApp(settings = {}) {
  const phone = await createPhone(settings);
  startEffects(phone.runtime);
  await flushTasks();
  return phone;
}

async function openAppWithoutListener() {
  const phone = await createPhone();
  const session = await getBranch(phone.runtime, phone.pos).connection.getSession();
  session.watchBranch = () => () => {};
  startEffects(phone.runtime);
  return phone;
}

async function publishRecords(pos, records) {
  pos.publish(records);
  await flushTasks();
}

const publishSale = (pos, total = '650') => publishRecords(pos, { sales: [buildSale({ total })] });

describe('content', () => {
  it('notifies of a large sale without changing business data in manual mode', async () => {
    const { pos, services, runtime } = await openApp();

    await publishSale(pos);

    expect(services.push.notifications).toMatchObject([
      { title: 'Large sale: $650.00', body: 'S-1001 · Harbor Street', channel: 'largeSale' },
    ]);
    expect(await readCachedIds(runtime, pos, 'sales')).toEqual([]);
  });

  it('notifies of low stock again only after a recovery', async () => {
    const { pos, services } = await openApp();

    for (const stock of ['3', '2', '20', '0']) {
      await publishRecords(pos, { products: [buildProduct({ stock })] });
    }

    expect(getTitles(services)).toEqual(['Oat milk is low', 'Oat milk is out of stock']);
  });

  it('notifies when a due opens and when it is settled', async () => {
    const { pos, services } = await openApp();

    for (const balance of ['212.4', '100', '0']) {
      await publishRecords(pos, { parties: [buildParty({ balance })] });
    }

    expect(getTitles(services)).toEqual([
      'Corner Cafe owes $212.40',
      'Corner Cafe settled their balance',
    ]);
  });

  it.each([
    [5, Array(5).fill('Large sale: $650.00')],
    [6, ['6 new alerts at Harbor Street']],
  ])('summarizes only more than five alerts: %i', async (length, expectedTitles) => {
    const { pos, services } = await openApp();
    const sales = Array.from({ length }, (_, index) => buildSale({ id: `${index}`, total: '650' }));

    await publishRecords(pos, { sales });

    expect(getTitles(services)).toEqual(expectedTitles);
  });

  it.each([
    [1, 'Large sale'],
    [6, 'New alerts'],
  ])('leaves figures and names out of %i alerts under the app lock', async (length, title) => {
    const { pos, services } = await openApp({ isAppLockEnabled: true });
    const sales = Array.from({ length }, (_, index) => buildSale({ id: `${index}`, total: '650' }));

    await publishRecords(pos, { sales });

    expect(services.push.notifications).toMatchObject([
      { title, body: 'Open Tillsight to see the details.' },
    ]);
  });
});

describe('filters', () => {
  it('skips a type whose toggle is off', async () => {
    const { pos, services } = await openApp({
      alerts: { lowStock: true, dues: true, largeSale: false },
    });

    await publishSale(pos);

    expect(getTitles(services)).toEqual([]);
  });

  it("uses the desktop's current threshold without a sync", async () => {
    const { pos, services } = await openApp();

    pos.updateBranch({ largeSaleThreshold: '100' });
    await publishSale(pos, '100');

    expect(getTitles(services)).toEqual(['Large sale: $100.00']);
  });

  it('notifies each phone once as a sale grows past their thresholds', async () => {
    const { server, pos, services } = await openApp();
    const otherServices = createFakeServices(server.backend);
    const otherRuntime = await preparePhone(otherServices, [pos]);
    await otherRuntime.branches
      .getState()
      .updatePairing(pos.branchId, { largeSaleThreshold: '200' });
    startEffects(otherRuntime);
    await flushTasks();

    await publishSale(pos, '300');
    await publishSale(pos, '650');

    expect(getTitles(otherServices)).toEqual(['Large sale: $300.00']);
    expect(getTitles(services)).toEqual(['Large sale: $650.00']);
  });

  it('skips alerts from before the pairing', async () => {
    const { server, pos } = await createPhone();
    await publishSale(pos);
    const services = createFakeServices(server.backend);
    startEffects(await preparePhone(services, [pos]));

    await publishRecords(pos, {
      products: [buildProduct({ stock: '3' })],
      alerts: [{ id: 'old', type: 'dueOpened', refId: '1', title: '', createdAt: getDaysAgo(3) }],
    });

    expect(getTitles(services)).toEqual(['Oat milk is low']);
  });
});

describe('delivery', () => {
  it('notifies of an alert that only a sync has loaded', async () => {
    const { pos, services, runtime } = await openAppWithoutListener();
    await publishSale(pos);

    await syncBranch(runtime, pos);
    await flushTasks();

    expect(getTitles(services)).toHaveLength(1);
  });

  it('checks the branch that a push message names', async () => {
    const { pos, services } = await openAppWithoutListener();
    await publishSale(pos);

    services.push.emitMessage({ branchId: pos.branchId });
    await flushTasks();

    expect(getTitles(services)).toHaveLength(1);
  });

  it('checks every branch in the background job, in manual mode too', async () => {
    const { server, pos, services, runtime } = await createPhone();
    const otherPos = server.createBranch({ currency: 'JPY', largeSaleThreshold: '50000' });
    await pairBranch(runtime, otherPos);
    await publishSale(pos);
    await publishSale(otherPos, '84000');

    await services.background.runJob();

    expect(getTitles(services).sort()).toEqual(['Large sale: $650.00', 'Large sale: ¥84,000']);
  });

  it('notifies once when all sources report one alert', async () => {
    const { pos, services, runtime } = await openApp({ syncMode: 'live' });

    pos.publish({ sales: [buildSale({ total: '650' })] });
    services.push.emitMessage({ branchId: pos.branchId });
    await Promise.all([syncBranch(runtime, pos), services.background.runJob(), flushTasks()]);

    expect(getTitles(services)).toHaveLength(1);
  });

  it('keeps an alert unread and does not repeat it after a cleared cache and a relaunch', async () => {
    const { pos, services, runtime } = await openApp({ syncMode: 'auto' });
    await publishSale(pos);

    await runtime.branches.getState().clearCaches();
    closeConnections(runtime);
    const nextRuntime = await launchRuntime(services);
    startEffects(nextRuntime);
    await flushTasks();

    expect(getTitles(services)).toHaveLength(1);
    expect(getUnreadIds(getBranch(nextRuntime, pos))).toHaveLength(1);
  });

  it('does not wait for a running sync', async () => {
    const { server, pos, services } = await openApp({ syncMode: 'live' });
    blockRequests(server, (request) => !isAlertsRequest(request));

    await publishSale(pos);

    expect(getTitles(services)).toHaveLength(1);
  });

  it('retries a failed check', async () => {
    const { server, pos, services } = await openApp();
    failRequests(server);
    await publishSale(pos);
    expect(getTitles(services)).toEqual([]);

    server.setRequestHook(null);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getTitles(services)).toHaveLength(1);
  });

  it('leaves no notification or stored state when the branch is unpaired during a check', async () => {
    const { server, pos, services, runtime } = await openApp();
    await publishRecords(pos, { products: [buildProduct({ stock: '3' })] });
    const { releaseRequests } = blockRequests(server, isAlertsRequest);
    await publishSale(pos);

    await runtime.branches.getState().unpairBranch(pos.branchId);
    releaseRequests();
    await flushTasks();

    expect(getTitles(services)).toEqual([]);
    expect(await services.keyValueStore.getAllKeys()).toEqual(['settings']);
  });

  it('stops counting an unread alert once it has expired', async () => {
    const { pos, runtime } = await openApp();
    await publishSale(pos);

    jest.setSystemTime(new Date(getDaysAgo(-95)));
    pos.publish({});
    await syncBranch(runtime, pos);
    await flushTasks();

    expect(getBranch(runtime, pos).alertLog.unreadIds).toEqual([]);
  });
});
