import { setImmediate as flushTasks } from 'node:timers/promises';

import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createMemoryServer } from '../../../test/fakes/memoryServer';
import { requireNetwork } from './requireNetwork';

async function openSession() {
  const server = createMemoryServer();
  const pos = server.createBranch();
  const { network } = createFakeServices(server.backend);
  const backend = requireNetwork(server.backend, network);
  const { deviceToken } = await backend.redeemPairing(pos.createPairingCode());
  const session = backend.openSession({ branchId: pos.branchId, deviceToken });
  return { server, pos, network, session };
}

it('fails an offline request without reaching the server', async () => {
  const { server, network, session } = await openSession();
  network.setOnline(false);

  await expect(session.getBranch()).rejects.toThrow('offline');
  expect(server.requests.map(({ method }) => method)).toEqual(['redeemPairing']);
});

it('drops a response that arrives offline', async () => {
  const { server, network, session } = await openSession();
  server.setRequestHook(() => network.setOnline(false));

  await expect(session.getBranch()).rejects.toThrow('offline');
});

it('reports an offline change to a listener only after the reconnection', async () => {
  const { pos, network, session } = await openSession();
  const names = [];
  session.watchBranch(({ name }) => names.push(name), jest.fn());
  await flushTasks();

  network.setOnline(false);
  pos.updateBranch({ name: 'Pier Road' });
  await flushTasks();
  expect(names).toEqual(['Harbor Street']);

  network.setOnline(true);
  await flushTasks();
  expect(names).toEqual(['Harbor Street', 'Pier Road']);
});
