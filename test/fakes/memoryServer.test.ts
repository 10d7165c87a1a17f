import { setImmediate as flushListeners } from 'node:timers/promises';

import { createMemoryServer } from './memoryServer';
import { buildProduct } from './recordBuilders';

let server;
let pos;
let session;

beforeEach(async () => {
  server = createMemoryServer();
  pos = server.createBranch();
  const { branch, deviceToken } = await server.backend.redeemPairing(pos.createPairingCode());
  session = server.backend.openSession({ branchId: branch.id, deviceToken });
});

it('pages by updatedAt, then by document id', async () => {
  pos.publish({ products: ['c', 'a', 'b'].map((id) => buildProduct({ id })) });
  pos.publish({ deletedIds: { products: ['a'] } });
  const [first] = await session.getPage('products', null, 1);
  const rest = await session.getPage('products', first, 10);
  expect([first, ...rest].map(({ documentId }) => documentId)).toEqual(['b', 'c', 'a']);
});

it('delivers only the current branch document after a reconnection', async () => {
  const names = [];
  server.setReachable(false);
  session.watchBranch(({ name }) => names.push(name), jest.fn());
  await flushListeners();
  pos.updateBranch({ name: 'Pier Road' });
  server.setReachable(true);
  await flushListeners();
  expect(names).toEqual(['Pier Road']);
});

it('ends the listener of a revoked device', async () => {
  const listenerError = new Promise((resolve) => session.watchBranch(jest.fn(), resolve));
  pos.revokeDevice(pos.listDevices()[0].id);
  expect(await listenerError).toMatchObject({ reason: 'revoked' });
});
