import { createFakeServices } from '../../test/fakes/fakeServices';
import { createMemoryServer } from '../../test/fakes/memoryServer';
import { redeemCode } from './redeemCode';

const HOUR_MS = 3_600_000;

function createCode({ serverOffsetMs = 0 } = {}) {
  const server = createMemoryServer({ getTime: () => Date.now() + serverOffsetMs });
  const payload = server.createBranch().createPairingCode();
  const services = createFakeServices(server.backend);
  const scanCode = (changes = {}) =>
    redeemCode(services, JSON.stringify({ ...payload, ...changes }));
  return { server, services, scanCode };
}

it.each(['', 'https://example.com', '036000291452', 'null', '{"v":2}'])(
  'rejects the text %j as invalid',
  async (text) => {
    expect(await redeemCode(createCode().services, text)).toEqual({ failure: 'invalid' });
  },
);

it('rejects a code that the server does not know as invalid', async () => {
  expect(await createCode().scanCode({ code: 'unknown' })).toEqual({ failure: 'invalid' });
});

it('reports an unknown code whose exp has passed as expired', async () => {
  expect(await createCode().scanCode({ code: 'unknown', exp: 1 })).toEqual({ failure: 'expired' });
});

it('reports a used code as expired', async () => {
  const { scanCode } = createCode();
  await scanCode();

  expect(await scanCode()).toEqual({ failure: 'expired' });
});

it("accepts a valid code when the phone's clock is an hour ahead", async () => {
  expect(await createCode({ serverOffsetMs: -HOUR_MS }).scanCode()).toHaveProperty('deviceToken');
});

it.each([
  [0, 'unreachable'],
  [-HOUR_MS, 'expired'],
])(
  'with no server, reports a code issued at offset %d ms as %s',
  async (serverOffsetMs, failure) => {
    const { server, scanCode } = createCode({ serverOffsetMs });
    server.setReachable(false);

    expect(await scanCode()).toEqual({ failure });
  },
);
