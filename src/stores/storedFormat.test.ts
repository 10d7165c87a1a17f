import { getRecordPartitionKey } from '@/cache/partitioning';
import { parseDocuments } from '@/sync/parseDocuments';
import { branchDocumentSchema } from '@contract/branch';
import { COLLECTION_NAMES } from '@contract/collections';

import { createFakeServices } from '../../test/fakes/fakeServices';
import firestoreFixture from '../../test/fixtures/format-1/firestore.json';
import phoneFixture from '../../test/fixtures/format-1/phone.json';
import { launchRuntime } from '../../test/support/testPhone';
import { getActiveBranch } from './coreStores';

// The fixtures are what a released version stored. Never edit them: add a migration instead.

async function launchOnFixture() {
  const backend = { openSession: jest.fn(), unpairDevice: jest.fn() };
  const services = createFakeServices(backend);
  for (const [name, entries] of Object.entries(phoneFixture)) {
    const map = services[name].values ?? services[name].texts;
    for (const [key, text] of Object.entries(entries)) map.set(key, text);
  }
  const runtime = await launchRuntime(services);
  return { backend, runtime, branch: getActiveBranch(runtime) };
}

describe('phone data of format version 1', () => {
  it('keeps the settings', async () => {
    const { runtime } = await launchOnFixture();

    expect(runtime.settings.getState()).toMatchObject({
      syncMode: 'live',
      intervalSec: 300,
      alerts: { lowStock: false, dues: true, largeSale: true },
      appearance: 'dark',
      isAppLockEnabled: true,
      hasOfferedNotifications: true,
      activeBranchId: 'harbor-street',
    });
  });

  it('keeps every field of the pairing', async () => {
    const { branch } = await launchOnFixture();

    const expected = JSON.parse(phoneFixture.keyValueStore['pairing.harbor-street']);
    expect({ ...branch.pairing, formatVersion: 1 }).toMatchObject(expected);
  });

  it('keeps the unread alert', async () => {
    const { branch } = await launchOnFixture();

    expect(branch.alertLog.unreadIds).toEqual([firestoreFixture.collections.alerts[0].id]);
  });

  it('keeps the device token', async () => {
    const { backend, branch } = await launchOnFixture();

    await branch.connection.getSession();

    const deviceToken = phoneFixture.secureStore['device-token.harbor-street'];
    expect(backend.openSession.mock.lastCall[0]).toEqual({
      branchId: 'harbor-street',
      deviceToken,
    });
  });

  it('keeps a pending unpair request', async () => {
    const { backend, runtime } = await launchOnFixture();

    await runtime.branches.getState().flushUnpairQueue();

    expect(backend.unpairDevice.mock.calls).toMatchObject([[{ branchId: 'nakano' }]]);
  });

  it.each(COLLECTION_NAMES)('keeps the record of %s in its partition', async (name) => {
    const { branch } = await launchOnFixture();
    const [document] = firestoreFixture.collections[name];

    const records = await branch.cache.readPartition(name, getRecordPartitionKey(name, document));

    expect(records).toEqual([{ ...document, branchId: undefined }]);
  });

  it('keeps the cursors', async () => {
    const { branch } = await launchOnFixture();

    const { collections } = JSON.parse(phoneFixture.keyValueStore['cache.harbor-street']);
    expect(branch.cache.getIndex().collections).toMatchObject(collections);
  });
});

describe('Firestore data of format version 1', () => {
  it('has a readable branch document', () => {
    expect(branchDocumentSchema.parse(firestoreFixture.branch)).toMatchObject(
      firestoreFixture.branch,
    );
  });

  it.each(COLLECTION_NAMES)('has readable documents in %s', async (name) => {
    const documents = firestoreFixture.collections[name].map((data) => ({ data }));

    expect(await parseDocuments(name, documents)).toMatchObject({
      hasInvalidRecord: false,
      changes: documents.map(({ data }) => ({ id: data.id })),
    });
  });
});
