import { buildProduct } from '../../test/fakes/recordBuilders';
import {
  createSyncedPhone,
  failRequests,
  getDaysAgo,
  launchRuntime,
  pairBranch,
  readCachedIds,
  syncBranch,
} from '../../test/support/testPhone';

afterEach(() => jest.useRealTimers());

const isProductsPage = ({ method, collection }) =>
  method === 'getPage' && collection === 'products';
const createPhone = () => createSyncedPhone({ products: [buildProduct({ id: 'old' })] });

it.each([
  ['does not parse', 'not a cursor'],
  ['is ahead of the server', { updatedAt: '2999-01-01T00:00:00.000Z', documentId: 'z' }],
])('reloads a collection whose cursor %s', async (_description, cursor) => {
  const { pos, services } = await createPhone();
  const key = `cache.${pos.branchId}`;
  const index = JSON.parse(services.keyValueStore.values.get(key));
  index.collections.products.cursor = cursor;
  services.keyValueStore.values.set(key, JSON.stringify(index));
  pos.publish({ products: [buildProduct({ id: 'new' })] });
  const runtime = await launchRuntime(services);

  await syncBranch(runtime, pos);

  expect(await readCachedIds(runtime, pos, 'products')).toEqual(['new', 'old']);
});

it.each([
  [89, 0],
  [92, 1],
])('%d days after the last sync, reloads a collection %d times', async (dayCount, expected) => {
  const { server, pos, runtime } = await createPhone();
  jest.useFakeTimers({ now: Date.parse(getDaysAgo(-dayCount)) });

  await syncBranch(runtime, pos);
  await syncBranch(runtime, pos);

  expect(server.requests.filter(isProductsPage)).toHaveLength(expected);
});

describe('after the branch was created again with 600 other products', () => {
  async function recreateBranch() {
    const { server, pos: oldPos, runtime } = await createPhone();
    jest.useFakeTimers({ now: Date.now() + 60_000 });
    const pos = server.createBranch({ id: oldPos.branchId });
    const products = Array.from({ length: 600 }, (_, index) =>
      buildProduct({ id: `new-${index}` }),
    );
    pos.publish({ products: products.slice(0, 300) });
    pos.publish({ products: products.slice(300) });
    await pairBranch(runtime, pos);
    return { server, pos, runtime };
  }

  it('shows the old records while the reload is unfinished', async () => {
    const { server, pos, runtime } = await recreateBranch();
    let pageCount = 0;
    failRequests(server, (request) => isProductsPage(request) && ++pageCount === 2);

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'products')).toEqual(['old']);
  });

  it('replaces the old records when the reload finishes', async () => {
    const { pos, runtime } = await recreateBranch();

    await syncBranch(runtime, pos);

    const expectedIds = pos.getDocuments('products').map(({ id }) => id);
    expect(await readCachedIds(runtime, pos, 'products')).toEqual(expectedIds.sort());
  });
});

describe('a record that the app cannot validate', () => {
  async function syncInvalidRecord() {
    const phone = await createPhone();
    phone.pos.writeRawDocument('products', { id: 'old', stock: 'plenty' });
    phone.pos.publish({ products: [buildProduct({ id: 'valid' })] });
    await syncBranch(phone.runtime, phone.pos);
    phone.server.requests.length = 0;
    return phone;
  }

  it('is left out while the others arrive', async () => {
    const { pos, runtime } = await syncInvalidRecord();

    expect(await readCachedIds(runtime, pos, 'products')).toEqual(['valid']);
  });

  it.each([
    ['1.0.0', 0],
    ['1.1.0', 1],
  ])('makes app version %s reload its collection %d times', async (appVersion, expected) => {
    const { server, pos, services } = await syncInvalidRecord();
    services.device.appVersion = appVersion;

    await syncBranch(await launchRuntime(services), pos);

    expect(server.requests.filter(isProductsPage)).toHaveLength(expected);
  });
});
