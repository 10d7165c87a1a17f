import { SYNC_INTERVALS_SEC } from '@/domain/settings';

import { buildSale } from '../../test/fakes/recordBuilders';
import {
  blockRequests,
  createSyncedPhone,
  failRequests,
  launchRuntime,
  pairBranch,
  readCachedIds,
  startEffects,
} from '../../test/support/testPhone';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

const countPasses = (server) =>
  server.requests.filter(({ method }) => method === 'getBranch').length;

/** Opens the app and lets its launch sync finish. */
async function openApp(settings) {
  const phone = await createSyncedPhone({}, { settings });
  startEffects(phone.runtime);
  await jest.advanceTimersByTimeAsync(0);
  phone.server.requests.length = 0;
  return phone;
}

describe('auto mode', () => {
  it.each(SYNC_INTERVALS_SEC)('polls every %d s', async (intervalSec) => {
    const { server } = await openApp({ intervalSec });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(3600 / intervalSec);
  });

  it.each(['isForeground', 'isOnline'])('does not poll while %s is false', async (field) => {
    const { server, runtime } = await openApp({});

    runtime.device.setState({ [field]: false });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(0);
  });

  it.each(['isForeground', 'isOnline'])('syncs at once when %s becomes true', async (field) => {
    const { server, runtime } = await openApp({});
    runtime.device.setState({ [field]: false });

    runtime.device.setState({ [field]: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(countPasses(server)).toBe(1);
  });

  it('syncs the new branch after a switch', async () => {
    const { server, runtime } = await openApp({});
    const otherPos = server.createBranch();
    otherPos.publish({ sales: [buildSale()] });
    await pairBranch(runtime, otherPos);

    await runtime.settings.getState().updateSettings({ activeBranchId: otherPos.branchId });
    await jest.advanceTimersByTimeAsync(0);

    expect(await readCachedIds(runtime, otherPos, 'sales')).toEqual(['sale-1']);
  });

  it('doubles the retry delay up to the interval', async () => {
    const { server } = await openApp({ intervalSec: 30 });
    const times = [];
    failRequests(server, ({ method }) => method === 'getBranch' && times.push(Date.now()) > 0);

    await jest.advanceTimersByTimeAsync(120_000);

    const delaysSec = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(delaysSec).toEqual([2, 4, 8, 16, 30, 30]);
  });

  it('shows one toast for each outage', async () => {
    const { server, runtime } = await openApp({});
    const messages = [];
    runtime.toasts.subscribe(({ toast }) => messages.push(toast.message));

    for (const isReachable of [false, true, false]) {
      server.setReachable(isReachable);
      await jest.advanceTimersByTimeAsync(HOUR_MS);
    }

    expect(messages).toEqual(['Sync failed, retrying', 'Sync failed, retrying']);
  });
});

describe('manual mode', () => {
  it('does not sync at launch, on a change or over time', async () => {
    const { server, pos, runtime } = await createSyncedPhone(
      {},
      { settings: { syncMode: 'manual' } },
    );
    startEffects(runtime);

    pos.publish({ sales: [buildSale()] });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(0);
  });
});

describe('live mode', () => {
  it('syncs a change without waiting for a timer', async () => {
    const { pos, runtime } = await openApp({ syncMode: 'live' });

    pos.publish({ sales: [buildSale()] });
    await jest.advanceTimersByTimeAsync(0);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
  });

  it("does not poll between an idle store's heartbeats", async () => {
    const { server, pos } = await openApp({ syncMode: 'live' });

    for (let heartbeatCount = 0; heartbeatCount < 12; heartbeatCount++) {
      pos.publish({});
      await jest.advanceTimersByTimeAsync(HOUR_MS / 12);
    }

    expect(countPasses(server)).toBe(12);
  });

  it('polls every six minutes while no heartbeat arrives', async () => {
    const { server } = await openApp({ syncMode: 'live' });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(10);
  });

  it('coalesces the changes during a pass into one more pass', async () => {
    const { server, pos } = await openApp({ syncMode: 'live' });
    const { releaseRequests } = blockRequests(server, () => true);

    for (let index = 0; index < 20; index++) {
      pos.publish({ sales: [buildSale({ id: `sale-${index}` })] });
      await jest.advanceTimersByTimeAsync(10);
    }
    releaseRequests();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countPasses(server)).toBe(2);
  });
});

describe('the background job', () => {
  it.each([
    ['auto', ['sale-1']],
    ['live', ['sale-1']],
    ['manual', []],
  ])('in %s mode caches the sales %j with no view mounted', async (syncMode, expectedIds) => {
    const { pos, services } = await createSyncedPhone({}, { settings: { syncMode } });
    pos.publish({ sales: [buildSale()] });

    await services.background.runJob();

    expect(await readCachedIds(await launchRuntime(services), pos, 'sales')).toEqual(expectedIds);
  });

  it('leaves no toast for the next launch when it fails', async () => {
    const { server, services, runtime } = await createSyncedPhone();
    server.setReachable(false);

    await services.background.runJob();

    expect(runtime.toasts.getState().toast).toBeNull();
  });

  it('is scheduled while a branch is paired', async () => {
    const { services } = await openApp({});

    expect(services.background.isEnabled).toBe(true);
  });

  it('is cancelled when the last branch is unpaired', async () => {
    const { pos, services, runtime } = await openApp({});

    await runtime.branches.getState().unpairBranch(pos.branchId);

    expect(services.background.isEnabled).toBe(false);
  });
});
