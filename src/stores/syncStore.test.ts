import { buildSale } from '../../test/fakes/recordBuilders';
import {
  blockRequests,
  createSyncedPhone,
  getBranch,
  launchRuntime,
  pairBranch,
  readCachedIds,
  syncBranch,
} from '../../test/support/testPhone';

/** Starts a sync of a new sale and blocks its page request until `finishSync`. */
async function startBlockedSync() {
  const phone = await createSyncedPhone();
  phone.pos.publish({ sales: [buildSale()] });
  const { blocked, releaseRequests } = blockRequests(
    phone.server,
    ({ method, branchId }) => method === 'getPage' && branchId === phone.pos.branchId,
  );
  const pass = syncBranch(phone.runtime, phone.pos);
  await blocked;

  async function finishSync() {
    releaseRequests();
    await pass;
  }
  return { ...phone, finishSync };
}

describe('during a sync', () => {
  it('coalesces three more requests into one more pass', async () => {
    const { server, pos, runtime, finishSync } = await startBlockedSync();

    const passes = [1, 2, 3].map(() => syncBranch(runtime, pos));
    await Promise.all([finishSync(), ...passes]);

    expect(server.requests.filter(({ method }) => method === 'getBranch')).toHaveLength(2);
  });

  it("keeps each branch's records separate after a branch switch", async () => {
    const { server, pos, runtime, finishSync } = await startBlockedSync();
    const otherPos = server.createBranch();
    otherPos.publish({ sales: [buildSale({ id: 'other-sale' })] });
    await pairBranch(runtime, otherPos);

    await runtime.settings.getState().updateSettings({ activeBranchId: otherPos.branchId });
    await Promise.all([syncBranch(runtime, otherPos), finishSync()]);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
    expect(await readCachedIds(runtime, otherPos, 'sales')).toEqual(['other-sale']);
  });

  it('stores nothing after the branch is unpaired', async () => {
    const { server, pos, services, runtime, finishSync } = await startBlockedSync();
    blockRequests(server, ({ method }) => method === 'unregisterPush');

    await runtime.branches.getState().unpairBranch(pos.branchId);
    await finishSync();

    const storedKeys = [...services.files.texts.keys(), ...services.keyValueStore.values.keys()];
    expect(storedKeys).toEqual(['settings']);
  });

  it('writes no file after the cache is cleared', async () => {
    const { services, runtime, finishSync } = await startBlockedSync();

    await runtime.branches.getState().clearCaches();
    await finishSync();

    expect(services.files.texts.size).toBe(0);
  });

  it('shows no failure after the cache is cleared', async () => {
    const { runtime, finishSync } = await startBlockedSync();

    await runtime.branches.getState().clearCaches();
    await finishSync();

    expect(runtime.toasts.getState().toast).toBeNull();
  });

  it("ignores the old device's revocation after a new pairing", async () => {
    const { pos, runtime, finishSync } = await startBlockedSync();

    await pairBranch(runtime, pos);
    await runtime.branches.getState().flushUnpairQueue();
    await finishSync();

    expect(getBranch(runtime, pos).pairing.isRevoked).toBe(false);
  });
});

describe('a branch', () => {
  it('stays revoked after a relaunch', async () => {
    const { pos, services, runtime } = await createSyncedPhone();
    pos.revokeDevice(pos.listDevices()[0].id);

    await syncBranch(runtime, pos);

    expect(getBranch(await launchRuntime(services), pos).pairing.isRevoked).toBe(true);
  });

  it('is revoked when its token is missing', async () => {
    const { pos, services } = await createSyncedPhone();
    services.secureStore.values.clear();
    const runtime = await launchRuntime(services);

    await syncBranch(runtime, pos);

    expect(getBranch(runtime, pos).pairing.isRevoked).toBe(true);
  });

  it('syncs again after the keychain was briefly unreadable', async () => {
    const { pos, services } = await createSyncedPhone();
    pos.publish({ sales: [buildSale()] });
    const runtime = await launchRuntime(services);
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
    await syncBranch(runtime, pos);

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
  });
});

it.each([
  ['auto', true, { message: 'Sync failed, retrying' }],
  ['manual', true, { message: 'Sync failed — try again' }],
  ['auto', false, null],
])(
  'reports a failure in %s mode with isOnline=%s as the toast %j',
  async (syncMode, isOnline, expected) => {
    const { server, pos, services, runtime } = await createSyncedPhone(
      {},
      { settings: { syncMode } },
    );
    services.network.setOnline(isOnline);
    server.setReachable(false);

    await syncBranch(runtime, pos);

    expect(runtime.toasts.getState().toast).toEqual(expected);
  },
);
