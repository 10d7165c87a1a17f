import { buildSale } from '../../test/fakes/recordBuilders';
import {
  createSyncedPhone,
  flushTasks,
  getBranch,
  launchRuntime,
  pairBranch,
  readCachedIds,
  startEffects,
  syncBranch,
} from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

const createPhone = () => createSyncedPhone({ sales: [buildSale()] });

describe('pairing a known branch', () => {
  it('creates no duplicate', async () => {
    const { pos, services, runtime } = await createPhone();

    await pairBranch(runtime, pos);

    expect((await launchRuntime(services)).branches.getState().branches).toHaveLength(1);
  });

  it('keeps its cache', async () => {
    const { pos, runtime } = await createPhone();

    await pairBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
  });

  it('replaces its device on the server', async () => {
    const { pos, runtime } = await createPhone();
    const [oldDevice] = pos.listDevices();

    await pairBranch(runtime, pos);
    await flushTasks();

    expect(pos.listDevices()).toEqual([expect.not.objectContaining({ id: oldDevice.id })]);
  });

  it('ends a revocation', async () => {
    const { pos, runtime } = await createPhone();
    pos.revokeDevice(pos.listDevices()[0].id);
    await syncBranch(runtime, pos);

    await pairBranch(runtime, pos);
    await syncBranch(runtime, pos);

    expect(getBranch(runtime, pos).pairing.isRevoked).toBe(false);
  });
});

describe('unpairing', () => {
  it('leaves nothing of the branch on the phone', async () => {
    const { pos, services, runtime } = await createPhone();
    const { branchId } = pos;
    await services.sharing.shareFile({ branchId, fileName: 'receipt.txt', chunks: ['Total 100'] });
    await services.push.displayNotification({ branchId, id: 'alert-1' });

    await runtime.branches.getState().unpairBranch(branchId);
    await flushTasks();

    expect([
      ...services.keyValueStore.values.keys(),
      ...services.secureStore.values.keys(),
      ...services.files.texts.keys(),
      ...services.sharing.sharedFiles,
      ...services.push.notifications,
    ]).toEqual(['settings']);
  });

  it('unregisters push and then deletes the device', async () => {
    const { server, pos, runtime } = await createPhone();

    await runtime.branches.getState().unpairBranch(pos.branchId);
    await flushTasks();

    expect(server.requests.map(({ method }) => method)).toEqual(['unregisterPush', 'unpairDevice']);
  });

  it('deletes the device of an offline unpairing after a relaunch and a reconnection', async () => {
    const { server, pos, services, runtime } = await createPhone();
    server.setReachable(false);
    services.network.setOnline(false);
    await runtime.branches.getState().unpairBranch(pos.branchId);
    startEffects(await launchRuntime(services));
    await flushTasks();

    server.setReachable(true);
    services.network.setOnline(true);
    await flushTasks();

    expect(pos.listDevices()).toEqual([]);
  });

  it('keeps the branch listed when its files cannot be deleted', async () => {
    const { pos, services, runtime } = await createPhone();
    jest.spyOn(services.files, 'deleteDirectory').mockRejectedValue(new Error('I/O error'));

    await expect(runtime.branches.getState().unpairBranch(pos.branchId)).rejects.toThrow();

    expect(getBranch(runtime, pos)).toBeDefined();
  });
});

describe('clearing the caches', () => {
  it('deletes every file', async () => {
    const { services, runtime } = await createPhone();

    await runtime.branches.getState().clearCaches();

    expect(services.files.texts.size).toBe(0);
  });

  it('keeps the pairing, so the next sync restores the records', async () => {
    const { pos, services, runtime } = await createPhone();
    await runtime.branches.getState().clearCaches();
    const relaunchedRuntime = await launchRuntime(services);

    await syncBranch(relaunchedRuntime, pos);

    expect(await readCachedIds(relaunchedRuntime, pos, 'sales')).toEqual(['sale-1']);
  });
});
