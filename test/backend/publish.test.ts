import { COLLECTION_NAMES } from '@contract/collections';
import { documentSchemas } from '@contract/documents';

import { publishRecords } from '../../functions/src/posApi/publishRecords';
import { DAY_MS } from '../../functions/src/time';
import {
  buildAccount,
  buildCashFlowDay,
  buildLedgerEntry,
  buildParty,
  buildProduct,
  buildReport,
  buildSale,
  buildSnapshot,
} from '../fakes/recordBuilders';
import { closeClients, pairDevice } from '../support/emulatorDevice';
import { createEmulatorPos, getAdminFirestore } from '../support/emulatorPos';

/** Writes one document to each collection; the party's balance derives the alert. */
const FULL_BODY = {
  snapshot: buildSnapshot(),
  sales: [buildSale()],
  products: [buildProduct()],
  accounts: [buildAccount()],
  cashflow: [buildCashFlowDay()],
  parties: [buildParty({ balance: '60' })],
  ledger: [buildLedgerEntry()],
  reports: [buildReport()],
};

const firestore = getAdminFirestore();
let pos;

beforeEach(async () => {
  pos = await createEmulatorPos();
});
afterAll(closeClients);

async function readDocuments(name) {
  const { docs } = await firestore.collection(`branches/${pos.branchId}/${name}`).get();
  return docs.map((document) => document.data());
}

it('stores every collection in the form that the phone validates', async () => {
  const { updatedAt } = await pos.publish(FULL_BODY);
  for (const name of COLLECTION_NAMES) {
    const [document] = await readDocuments(name);
    expect(document).toMatchObject({
      ...documentSchemas[name].parse(document),
      branchId: pos.branchId,
      updatedAt,
    });
  }
});

it('writes nothing for a retried request', async () => {
  await pos.publish(FULL_BODY);
  expect(await pos.publish(FULL_BODY)).toMatchObject({ writtenCount: 0, unchangedCount: 8 });
  expect(await readDocuments('alerts')).toHaveLength(1);
});

it.each([
  ['lowStock', 'products', buildProduct({ stock: '6' }), { stock: '5' }],
  ['dueOpened', 'parties', buildParty({ balance: '0' }), { balance: '60' }],
  ['dueSettled', 'parties', buildParty({ balance: '60' }), { balance: '0' }],
])('derives %s from the stored version of the record', async (type, name, record, changes) => {
  await pos.publish({ isBackfill: true, [name]: [record] });
  await pos.publish({ [name]: [{ ...record, ...changes }] });
  expect(await readDocuments('alerts')).toMatchObject([{ type }]);
});

it('advances lastPublishedAt but no collection for an empty request', async () => {
  const readBranch = async () => (await firestore.doc(`branches/${pos.branchId}`).get()).data();
  const { updatedAt } = await pos.publish({ sales: [buildSale()] });
  const before = await readBranch();
  await pos.publish({});
  const after = await readBranch();
  expect(Date.parse(after.lastPublishedAt)).toBeGreaterThan(Date.parse(before.lastPublishedAt));
  expect(after.collectionUpdatedAt).toEqual({ sales: updatedAt });
});

it('sets a 100-day TTL on history and tombstones only', async () => {
  await pos.publish(FULL_BODY);
  await pos.publish({ deletedIds: { accounts: ['account-1'] } });
  const dayCounts = {};
  for (const name of COLLECTION_NAMES) {
    const [{ expiresAt }] = await readDocuments(name);
    if (expiresAt) dayCounts[name] = Math.round((expiresAt.toMillis() - Date.now()) / DAY_MS);
  }
  expect(dayCounts).toEqual({ sales: 100, ledger: 100, cashflow: 100, alerts: 100, accounts: 100 });
});

it('stores ids that are invalid as document ids, and their alerts', async () => {
  const ids = [
    'INV/2027/0001',
    'INV%2F2027%2F0001',
    '.',
    '..',
    '__x__',
    ' ',
    'a',
    'A',
    '\0',
    '領'.repeat(128),
    '😀'.repeat(64),
  ];
  await pos.publish({ parties: ids.map((id) => buildParty({ id, balance: '1' })) });
  expect(new Set((await readDocuments('parties')).map(({ id }) => id))).toEqual(new Set(ids));
  expect(await readDocuments('alerts')).toHaveLength(ids.length);
});

it("commits 500 sales with an alert each at a device's threshold", async () => {
  const device = await pairDevice(pos);
  await device.callFunction('registerPush', { pushToken: null, largeSaleThreshold: '100' });
  const sales = Array.from({ length: 500 }, (_, index) => buildSale({ id: `sale-${index}` }));
  expect(await pos.publish({ sales })).toMatchObject({ writtenCount: 500 });
  expect(await readDocuments('alerts')).toHaveLength(500);
});

it('stores a sale of 5,000 lines that is close to the size limit', async () => {
  const lines = Array(5000).fill(buildSale().lines[0]);
  const sale = buildSale({
    lines,
    receiptText: 'x'.repeat(949_000 - JSON.stringify(lines).length),
  });
  expect(await pos.publish({ sales: [sale] })).toMatchObject({ writtenCount: 1 });
});

it('writes nothing when one record is invalid', async () => {
  const request = pos.publish({
    products: [buildProduct()],
    sales: [buildSale({ tax: '1,234.50' })],
  });
  await expect(request).rejects.toThrow('sales[0].tax');
  expect(await readDocuments('products')).toEqual([]);
});

it('serializes concurrent requests, so one crossing derives one alert', async () => {
  await pos.publish({ products: [buildProduct()] });
  const responses = await Promise.all(
    ['4', '3'].map((stock) => pos.publish({ products: [buildProduct({ stock })] })),
  );
  expect(responses[0].updatedAt).not.toBe(responses[1].updatedAt);
  expect(await readDocuments('alerts')).toHaveLength(1);
});

it('writes nothing more than 30 s after receipt', async () => {
  const context = { firestore, branchId: pos.branchId, receivedAt: Date.now() - 30_001 };
  await expect(publishRecords(context, FULL_BODY)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await readDocuments('sales')).toEqual([]);
});
