import { buildSale } from '../../test/fakes/recordBuilders';
import {
  createSyncedPhone,
  getBranch,
  getDaysAgo,
  launchRuntime,
  readCachedIds,
  syncBranch,
} from '../../test/support/testPhone';
import { listPartitionFiles } from './cacheIndex';

const createPhone = () =>
  createSyncedPhone({
    sales: [buildSale({ id: 'current' }), buildSale({ id: 'earlier', createdAt: getDaysAgo(3) })],
  });

describe.each([
  ['missing', (texts, path) => texts.delete(path)],
  ['truncated', (texts, path) => texts.set(path, texts.get(path).slice(0, 40))],
  ['zeroed', (texts, path) => texts.set(path, '\0'.repeat(texts.get(path).length))],
  ['other JSON', (texts, path) => texts.set(path, '[1]')],
])('when a partition file is %s', (_description, damageFile) => {
  async function launchWithDamage() {
    const { pos, services } = await createPhone();
    const [path] = [...services.files.texts].find(([, text]) => text.includes('"current"'));
    damageFile(services.files.texts, path);
    return { pos, runtime: await launchRuntime(services) };
  }

  it('the other partitions stay readable', async () => {
    const { pos, runtime } = await launchWithDamage();

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['earlier']);
  });

  it('a read marks the collection incomplete', async () => {
    const { pos, runtime } = await launchWithDamage();

    await readCachedIds(runtime, pos, 'sales');

    expect(getBranch(runtime, pos).cache.getCollection('sales').isComplete).toBe(false);
  });

  it('the sync after a read restores it', async () => {
    const { pos, runtime } = await launchWithDamage();
    await readCachedIds(runtime, pos, 'sales');

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['current', 'earlier']);
  });

  it('a sync that merges into it restores it', async () => {
    const { pos, runtime } = await launchWithDamage();
    pos.publish({ sales: [buildSale({ id: 'new' })] });

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['current', 'earlier', 'new']);
  });
});

it.each(['{"collec', 'null', '{"verifiedDate":null,"collections":{"sales":7}}'])(
  'recovers from the index %s with one sync',
  async (text) => {
    const { pos, services } = await createPhone();
    services.keyValueStore.values.set(`cache.${pos.branchId}`, text);
    const runtime = await launchRuntime(services);

    await syncBranch(runtime, pos);

    expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['current', 'earlier']);
  },
);

it('keeps only referenced files after a commit', async () => {
  const { pos, services } = await createPhone();
  await services.files.writeFile(pos.branchId, 'left-by-a-crash.json', '[]');
  const runtime = await launchRuntime(services);
  pos.publish({ sales: [buildSale({ id: 'new' })] });

  await syncBranch(runtime, pos);

  const referencedFiles = listPartitionFiles([
    getBranch(runtime, pos).cache.getCollection('sales'),
  ]);
  expect(new Set(await services.files.listFiles(pos.branchId))).toEqual(
    new Set(referencedFiles.map(({ fileName }) => fileName)),
  );
});

it('returns the new records when a reload replaces a file during its read', async () => {
  const { pos, services } = await createPhone();
  const runtime = await launchRuntime(services);
  pos.publish({ sales: [buildSale({ id: 'new', createdAt: getDaysAgo(3) })] });
  const { readFile } = services.files;
  jest.spyOn(services.files, 'readFile').mockImplementationOnce(async (...path) => {
    await getBranch(runtime, pos).cache.scheduleReload('sales');
    await syncBranch(runtime, pos);
    return readFile(...path);
  });

  expect(await readCachedIds(runtime, pos, 'sales')).toEqual(['current', 'earlier', 'new']);
});

it('reads each file once for concurrent queries', async () => {
  const { pos, services } = await createPhone();
  const runtime = await launchRuntime(services);
  const readFile = jest.spyOn(services.files, 'readFile');

  await Promise.all([readCachedIds(runtime, pos, 'sales'), readCachedIds(runtime, pos, 'sales')]);

  expect(readFile).toHaveBeenCalledTimes(services.files.texts.size);
});
