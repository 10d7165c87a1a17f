import { SYNC_INTERVALS_SEC } from '@/domain/settings';

import { buildSale } from '../../test/fakes/recordBuilders';
import {
  blockRequests,
  createRunningPhone,
  createSyncedPhone,
  flushTasks,
  pairBranch,
  readCachedIds,
  startEffects,
} from '../../test/support/testPhone';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

const countPasses = (server) =>
  server.requests.filter(({ method }) => method === 'getBranch').length;

describe('auto mode', () => {
  it.each(SYNC_INTERVALS_SEC)('polls every %d s', async (intervalSec) => {
    const { server } = await createRunningPhone({}, { settings: { intervalSec } });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(3600 / intervalSec);
  });

  it.each(['isForeground', 'isOnline'])('does not poll while %s is false', async (field) => {
    const { server, runtime } = await createRunningPhone();

    runtime.device.setState({ [field]: false });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(0);
  });

  it.each(['isForeground', 'isOnline'])('syncs at once when %s becomes true', async (field) => {
    const { server, runtime } = await createRunningPhone();
    runtime.device.setState({ [field]: false });

    runtime.device.setState({ [field]: true });
    await flushTasks();

    expect(countPasses(server)).toBe(1);
  });

  it('syncs the new branch after a switch', async () => {
    const { server, runtime } = await createRunningPhone();
    const otherPos = server.createBranch();
    otherPos.publish({ sales: [buildSale()] });
    await pairBranch(runtime, otherPos);

    await runtime.settings.getState().updateSettings({ activeBranchId: otherPos.branchId });
    await flushTasks();

    expect(await readCachedIds(runtime, otherPos, 'sales')).toEqual(['sale-1']);
  });

  it('doubles the retry delay up to the interval', async () => {
    const { server } = await createRunningPhone({}, { settings: { intervalSec: 30 } });
    const times = [];
    server.setRequestHook(({ method }) => {
      if (method !== 'getBranch') return;
      times.push(Date.now());
      throw new Error('Injected failure of getBranch');
    });

    await jest.advanceTimersByTimeAsync(120_000);

    const delaysSec = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(delaysSec).toEqual([2, 4, 8, 16, 30, 30]);
  });

  it('shows one toast for each outage', async () => {
    const { server, runtime } = await createRunningPhone();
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
    const { pos, runtime } = await createRunningPhone({}, { settings: { syncMode: 'live' } });

    pos.publish({ sales: [buildSale()] });
    await flushTasks();

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
  });

  it("does not poll between an idle store's heartbeats", async () => {
    const { server, pos } = await createRunningPhone({}, { settings: { syncMode: 'live' } });

    for (let heartbeatCount = 0; heartbeatCount < 12; heartbeatCount++) {
      pos.publish({});
      await jest.advanceTimersByTimeAsync(HOUR_MS / 12);
    }

    expect(countPasses(server)).toBe(12);
  });

  it('polls every six minutes while no heartbeat arrives', async () => {
    const { server } = await createRunningPhone({}, { settings: { syncMode: 'live' } });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countPasses(server)).toBe(10);
  });

  it('coalesces the changes during a pass into one more pass', async () => {
    const { server, pos } = await createRunningPhone({}, { settings: { syncMode: 'live' } });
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
