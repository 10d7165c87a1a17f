import { COLLECTION_NAMES } from '@contract/collections';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { createMemoryServer } from '../../test/fakes/memoryServer';
import * as builders from '../../test/fakes/recordBuilders';
import {
  blockRequests,
  createSyncedPhone,
  failRequests,
  getBranch,
  getDaysAgo,
  launchRuntime,
  pairBranch,
  readCachedIds,
  readCachedRecords,
  syncBranch,
} from '../../test/support/testPhone';

const { buildLedgerEntry, buildProduct, buildSale, buildSnapshot } = builders;

afterEach(() => jest.useRealTimers());

describe('an incremental sync', () => {
  it('merges all nine collections', async () => {
    const { pos, runtime } = await createSyncedPhone();
    pos.publish({
      snapshot: buildSnapshot(),
      sales: [buildSale()],
      products: [buildProduct()],
      accounts: [builders.buildAccount()],
      cashflow: [builders.buildCashFlowDay()],
      parties: [builders.buildParty({ balance: '100' })],
      ledger: [buildLedgerEntry()],
      reports: [builders.buildReport()],
    });

    await syncBranch(runtime, pos);

    for (const name of COLLECTION_NAMES) {
      expect(await readCachedIds(runtime, pos, name)).toHaveLength(1);
    }
  });

  it('makes one request when nothing has changed', async () => {
    const { server, pos, runtime } = await createSyncedPhone({ sales: [buildSale()] });
    pos.publish({});

    await syncBranch(runtime, pos);

    expect(server.requests.map(({ method }) => method)).toEqual(['getBranch']);
  });

  it('leaves the cache index untouched when nothing has changed', async () => {
    const { pos, runtime } = await createSyncedPhone({ sales: [buildSale()] });
    const index = getBranch(runtime, pos).cache.getIndex();

    await syncBranch(runtime, pos);

    expect(getBranch(runtime, pos).cache.getIndex()).toBe(index);
  });

  it.each([
    ['sales', buildSale],
    ['products', buildProduct],
    ['ledger', buildLedgerEntry],
  ])('removes a record that was deleted from %s', async (name, buildRecord) => {
    const records = [buildRecord({ id: 'deleted' }), buildRecord({ id: 'kept' })];
    const { pos, runtime } = await createSyncedPhone({ [name]: records });
    pos.publish({ deletedIds: { [name]: ['deleted'] } });

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, name)).toEqual(['kept']);
  });

  it('holds a sale once after it moved to another day twice', async () => {
    const { pos, runtime } = await createSyncedPhone({ sales: [buildSale()] });
    const createdAt = getDaysAgo(5);
    pos.publish({ sales: [buildSale({ createdAt: getDaysAgo(2) })] });
    pos.publish({ sales: [buildSale({ createdAt })] });

    await syncBranch(runtime, pos);

    const { cache } = getBranch(runtime, pos);
    expect(await readCachedRecords(cache, 'sales')).toMatchObject([{ createdAt }]);
  });

  it("adopts the desktop's new branch name", async () => {
    const { pos, runtime } = await createSyncedPhone();
    pos.updateBranch({ name: 'Harbor Square' });

    await syncBranch(runtime, pos);

    expect(getBranch(runtime, pos).pairing.profile.name).toBe('Harbor Square');
  });
});

describe('a sync of a new balance and its ledger entry', () => {
  async function syncWithFailure(isFailing) {
    const phone = await createSyncedPhone();
    phone.pos.publish({
      parties: [builders.buildParty({ balance: '100' })],
      ledger: [buildLedgerEntry()],
    });
    failRequests(phone.server, isFailing);
    await syncBranch(phone.runtime, phone.pos);
    return phone;
  }

  const isLedgerRequest = ({ collection }) => collection === 'ledger';
  const isLedgerComplete = (runtime, pos) =>
    getBranch(runtime, pos).cache.getCollection('ledger').isComplete;

  it('leaves the ledger incomplete when only the balance arrives', async () => {
    const { pos, runtime } = await syncWithFailure(isLedgerRequest);

    expect(isLedgerComplete(runtime, pos)).toBe(false);
  });

  it('leaves the ledger incomplete across a relaunch', async () => {
    const { pos, services } = await syncWithFailure(isLedgerRequest);

    expect(isLedgerComplete(await launchRuntime(services), pos)).toBe(false);
  });

  it('leaves the ledger complete when only the alert arrives', async () => {
    const { pos, runtime } = await syncWithFailure(({ collection }) =>
      ['parties', 'ledger'].includes(collection),
    );

    expect(isLedgerComplete(runtime, pos)).toBe(true);
  });
});

describe('pruning', () => {
  const buildSaleOfAge = (dayCount) =>
    buildSale({ id: `age-${dayCount}`, createdAt: getDaysAgo(dayCount) });
  const buildEntryOfAge = (dayCount) =>
    buildLedgerEntry({ id: `age-${dayCount}`, date: getDaysAgo(dayCount) });

  it.each([
    ['sales', buildSaleOfAge],
    ['ledger', buildEntryOfAge],
  ])('keeps 90 days of %s', async (name, buildRecordOfAge) => {
    const { pos, runtime } = await createSyncedPhone({ [name]: [89, 92].map(buildRecordOfAge) });

    expect(await readCachedIds(runtime, pos, name)).toEqual(['age-89']);
  });

  it("ignores a phone's clock that is a year ahead", async () => {
    const { pos, runtime } = await createSyncedPhone({ sales: [buildSale()] });
    jest.useFakeTimers({ now: Date.parse(getDaysAgo(-365)) });

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['sale-1']);
  });
});

describe('a first sync of 1,100 sales', () => {
  async function pairWithHistory() {
    const server = createMemoryServer();
    const pos = server.createBranch();
    const history = Array.from({ length: 1099 }, (_, index) =>
      buildSale({ id: `old-${index}`, createdAt: getDaysAgo(3) }),
    );
    while (history.length > 0) pos.publish({ sales: history.splice(0, 400) });
    pos.publish({ snapshot: buildSnapshot(), sales: [buildSale({ id: 'latest' })] });
    const services = createFakeServices(server.backend);
    const runtime = await launchRuntime(services);
    await pairBranch(runtime, pos);
    return { server, pos, services, runtime };
  }

  const isSalesPage = ({ method, collection }) => method === 'getPage' && collection === 'sales';

  function matchSalesPage(pageNumber) {
    let pageCount = 0;
    return (request) => isSalesPage(request) && ++pageCount === pageNumber;
  }

  it('requests the dashboard, then the latest day, before anything else', async () => {
    const { server, pos, runtime } = await pairWithHistory();

    await syncBranch(runtime, pos);

    expect(server.requests.slice(1, 4)).toMatchObject([
      { method: 'getBranch' },
      { method: 'getPage', collection: 'snapshot' },
      { method: 'getSalesOfDay' },
    ]);
  });

  it('reports its progress', async () => {
    const { server, pos, runtime } = await pairWithHistory();
    const { blocked } = blockRequests(server, matchSalesPage(3));

    void syncBranch(runtime, pos);
    await blocked;

    expect(runtime.sync.getState().activityByBranchId[pos.branchId].progress).toEqual({
      sales: { loadedCount: 1000, totalCount: 1100 },
    });
  });

  it('is incomplete after an interruption', async () => {
    const { server, pos, runtime } = await pairWithHistory();
    failRequests(server, matchSalesPage(2));

    await syncBranch(runtime, pos);

    expect(getBranch(runtime, pos).cache.getCollection('sales').isComplete).toBe(false);
  });

  it('requests only the remaining pages after a relaunch', async () => {
    const { server, pos, services, runtime } = await pairWithHistory();
    failRequests(server, matchSalesPage(3));
    await syncBranch(runtime, pos);
    server.requests.length = 0;

    await syncBranch(await launchRuntime(services), pos);

    expect(server.requests.filter(isSalesPage)).toHaveLength(1);
  });

  it('loads each sale once when interrupted between pages that share an updatedAt', async () => {
    const { server, pos, runtime } = await pairWithHistory();
    failRequests(server, matchSalesPage(2));
    await syncBranch(runtime, pos);

    await syncBranch(runtime, pos);

    const expectedIds = pos.getDocuments('sales').map(({ id }) => id);
    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(expectedIds.sort());
  });

  it('finishes when the request for the latest day fails', async () => {
    const { server, pos, runtime } = await pairWithHistory();
    failRequests(server, ({ method }) => method === 'getSalesOfDay');

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toHaveLength(1100);
  });
});
