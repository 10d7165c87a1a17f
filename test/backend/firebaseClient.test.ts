import { createServer } from 'node:http';

import { signOut } from 'firebase/auth';

import { RefusalError } from '@/services/backend';
import * as clients from '@/services/firebase/clients';
import { createSyncContext } from '@/stores/coreStores';
import { runSyncPass } from '@/sync/runSyncPass';

import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../../dev/emulatorSettings';
import { createFakeServices } from '../fakes/fakeServices';
import { buildSale } from '../fakes/recordBuilders';
import { preparePhone, getBranch, readCachedIds } from '../support/testPhone';
import { createEmulatorPos } from '../support/emulatorPos';

const sessions = [];
afterEach(() => Promise.all(sessions.splice(0).map((session) => session.close())));

async function openSession(ports = {}) {
  const pos = await createEmulatorPos();
  const { branchId, code } = await pos.createPairingCode();
  const { deviceToken } = await createEmulatorBackend(EMULATOR_HOST).redeemPairing({
    branchId,
    code,
  });
  const backend = createEmulatorBackend(EMULATOR_HOST, { ...EMULATOR_PORTS, ...ports });
  const session = backend.openSession({ branchId, deviceToken });
  sessions.push(session);
  return { pos, session };
}

async function revokeDevice(pos) {
  await pos.revokeDevice((await pos.listDevices())[0].id);
}

it('signs in again after its sign-in has ended', async () => {
  const createClients = jest.spyOn(clients, 'createFirebaseClients');
  const { pos, session } = await openSession();
  const { auth } = createClients.mock.results.at(-1).value;
  await session.getBranch();

  await signOut(auth);

  expect(await session.getBranch()).toMatchObject({ id: pos.branchId });
});

it('reports a revocation on the next read', async () => {
  const { pos, session } = await openSession();
  await session.getBranch();

  await revokeDevice(pos);

  await expect(session.getBranch()).rejects.toEqual(new RefusalError('revoked'));
});

it('reports a revocation to a new listener', async () => {
  const { pos, session } = await openSession();
  await session.getBranch();
  await revokeDevice(pos);

  const outcome = await new Promise((resolve) => session.watchBranch(resolve, resolve));

  expect(outcome).toEqual(new RefusalError('revoked'));
});

it('counts the documents after a cursor', async () => {
  const { pos, session } = await openSession();
  await pos.publish({ sales: ['INV/1', 'INV/2', 'INV/3'].map((id) => buildSale({ id })) });
  const [firstDocument] = await session.getPage('sales', null, 1);

  expect(await session.countDocuments('sales', firstDocument)).toBe(2);
});

describe('behind a captive portal', () => {
  const portal = createServer((_request, response) => {
    response.writeHead(403, { 'Content-Type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
  });
  beforeAll(() => new Promise((resolve) => portal.listen(0, EMULATOR_HOST, resolve)));
  afterAll(() => new Promise((resolve) => portal.close(resolve)));

  it.each(['auth', 'firestore', 'functions'])(
    'does not treat a 403 in place of %s as a revocation',
    async (service) => {
      const { session } = await openSession({ [service]: portal.address().port });

      await expect(session.getBranch()).rejects.not.toBeInstanceOf(RefusalError);
    },
  );
});

it('loses no record while three publishers write during its paging', async () => {
  const pos = await createEmulatorPos();
  const runtime = await preparePhone(createFakeServices(createEmulatorBackend(EMULATOR_HOST)), [
    pos,
  ]);
  const context = { ...(await createSyncContext(runtime, getBranch(runtime, pos))), pageSize: 7 };
  const publishedIds = [];

  async function publishSales(publisher) {
    for (let requestIndex = 0; requestIndex < 4; requestIndex++) {
      const ids = Array.from({ length: 10 }, (_, index) => `${publisher}/${requestIndex}/${index}`);
      await pos.publish({ sales: ids.map((id) => buildSale({ id })) });
      publishedIds.push(...ids);
    }
  }

  let isPublishing = true;
  const publishers = Promise.all(['a', 'b', 'c'].map(publishSales)).finally(
    () => (isPublishing = false),
  );
  while (isPublishing) await runSyncPass(context);
  await publishers;
  await runSyncPass(context);

  expect(await readCachedIds(runtime, pos, 'sales')).toEqual(publishedIds.sort());
});
