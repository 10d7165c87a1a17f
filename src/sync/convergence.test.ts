import fc from 'fast-check';

import { openBranchCache } from '@/cache/branchCache';
import { createMemoryCache } from '@/cache/partitionStorage';

import { createMemoryServer } from '../../test/fakes/memoryServer';
import { createMemoryFileStore, createMemoryKeyValueStore } from '../../test/fakes/memoryStorage';
import {
  buildLedgerEntry,
  buildProduct,
  buildSale,
  buildSnapshot,
} from '../../test/fakes/recordBuilders';
import { failRequests, readCachedRecords } from '../../test/support/testPhone';
import { runSyncPass } from './runSyncPass';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DAY_MS = 86_400_000;
const NAMES = ['sales', 'ledger', 'products'];

const name = fc.constantFrom(...NAMES);
const ids = fc.subarray(['a', 'b', 'c', 'd', 'e', 'INV/2027/1'], { minLength: 1 });
/** Publishing a known id edits it; a new `ageDays` or `partyId` moves it. */
const publishStep = fc.record({
  action: fc.constant('publishRecords'),
  name,
  ids,
  amount: fc.nat(9),
  ageDays: fc.constantFrom(0, 1, 45, 89, 90, 91),
  partyId: fc.constantFrom('party-1', 'party-2', 'party-3'),
});
const syncStep = fc.record({
  action: fc.constantFrom('syncCache', 'dropConnection', 'crashDuringSync', 'fillDisk'),
  successCount: fc.oneof(fc.nat(8), fc.nat(50)),
});
const step = fc.oneof(
  { weight: 4, arbitrary: publishStep },
  { weight: 5, arbitrary: syncStep },
  fc.record({ action: fc.constant('deleteRecords'), name, ids }),
  fc.record({ action: fc.constant('advanceDays'), dayCount: fc.constantFrom(1, 2, 46, 95) }),
  fc.record({ action: fc.constant('relaunchApp') }),
);

const formatDate = (time) => new Date(time).toISOString().slice(0, 10);
const describeVersions = (records) =>
  records
    .map(({ id, updatedAt, total, debit, stock }) =>
      [id, updatedAt, total ?? debit ?? stock].join(),
    )
    .sort();

async function createSimulation() {
  jest.setSystemTime(Date.parse('2027-01-08T12:00:00Z'));
  const server = createMemoryServer();
  const pos = server.createBranch({ timeZone: 'UTC' });
  const { deviceToken } = await server.backend.redeemPairing(pos.createPairingCode());
  const session = server.backend.openSession({ branchId: pos.branchId, deviceToken });

  let isWriteFailing = (_operation) => false;
  function checkWrite(operation) {
    if (isWriteFailing(operation)) throw new Error(`Injected failure of a storage ${operation}`);
  }
  const storage = {
    files: createMemoryFileStore(checkWrite),
    keyValueStore: createMemoryKeyValueStore(checkWrite),
  };
  const openCache = () => openBranchCache(storage, createMemoryCache(), pos.branchId);
  let cache = await openCache();

  const { signal } = new AbortController();
  const syncCache = () => runSyncPass({ session, cache, signal, appVersion: '1', pageSize: 2 });

  async function syncWithFault() {
    await syncCache().catch((error) => expect(error.message).toMatch(/^Injected failure/));
    isWriteFailing = () => false;
    server.setRequestHook(null);
  }

  const actions = {
    syncCache,
    publishRecords({ name, ids, amount, ageDays, partyId }) {
      const time = new Date(Date.now() - ageDays * DAY_MS).toISOString();
      const buildRecord = {
        sales: (id) => buildSale({ id, total: amount, createdAt: time }),
        ledger: (id) => buildLedgerEntry({ id, debit: amount, date: time, partyId }),
        products: (id) => buildProduct({ id, stock: amount }),
      }[name];
      pos.publish({ [name]: ids.map(buildRecord), snapshot: buildSnapshot() });
    },
    deleteRecords: ({ name, ids }) => pos.publish({ deletedIds: { [name]: ids } }),
    advanceDays({ dayCount }) {
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      pos.publish({});
    },
    async relaunchApp() {
      cache = await openCache();
    },
    async dropConnection({ successCount }) {
      failRequests(server, () => successCount-- <= 0);
      await syncWithFault();
    },
    async crashDuringSync({ successCount }) {
      isWriteFailing = () => successCount-- <= 0;
      await syncWithFault();
      await actions.relaunchApp();
    },
    async fillDisk({ successCount }) {
      isWriteFailing = (operation) => operation === 'write' && successCount-- <= 0;
      await syncWithFault();
    },
  };
  return { pos, actions, openCache };
}

/** Reading a damaged file would change the index. */
async function expectIntactFiles(cache) {
  const index = cache.getIndex();
  for (const name of NAMES) await readCachedRecords(cache, name);
  expect(cache.getIndex()).toBe(index);
}

async function expectServerWindow(cache, pos) {
  const cutoffDate = formatDate(Date.now() - 90 * DAY_MS);
  for (const name of NAMES) {
    const expected = pos
      .getDocuments(name)
      .filter(
        ({ isDeleted, businessDate = cutoffDate }) => !isDeleted && businessDate >= cutoffDate,
      );
    expect(describeVersions(await readCachedRecords(cache, name))).toEqual(
      describeVersions(expected),
    );
  }
}

beforeAll(() => jest.useFakeTimers());

it(
  "ends any sequence of changes and faults with the server's 90-day window after one good sync",
  async () => {
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const { pos, actions, openCache } = await createSimulation();
        for (const { action, ...parameters } of steps) {
          await actions[action](parameters);
          await expectIntactFiles(await openCache());
        }
        await actions.syncCache();
        await expectServerWindow(await openCache(), pos);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 1000,
);
