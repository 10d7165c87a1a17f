import { createMemoryServer } from '../../../test/fakes/memoryServer';
import { createPairingDisplay } from './pairingDisplay';

function createDisplay(serverOptions) {
  const server = createMemoryServer(serverOptions);
  const display = createPairingDisplay(server.createBranch());
  return { server, getCodeText: async () => (await display.getPairing()).codeText };
}

it('keeps a valid, unused code', async () => {
  const { getCodeText } = createDisplay();
  expect(await getCodeText()).toBe(await getCodeText());
});

it('replaces an expired code', async () => {
  const { getCodeText } = createDisplay({ getTime: () => Date.now() - 301_000 });
  expect(await getCodeText()).not.toBe(await getCodeText());
});

it('replaces a redeemed code', async () => {
  const { server, getCodeText } = createDisplay();
  const codeText = await getCodeText();
  await server.backend.redeemPairing(JSON.parse(codeText));
  expect(await getCodeText()).not.toBe(codeText);
});
