import { setLogLevel } from 'firebase/firestore/lite';

import { getApiKeys, getDevices, getPairingCodes } from '../../functions/src/database';
import { hashSecret } from '../../functions/src/secrets';
import { closeClients, createClient, pairDevice } from '../support/emulatorDevice';
import { createEmulatorPos, getAdminFirestore } from '../support/emulatorPos';

const REVOKED = { code: 'functions/permission-denied', details: { reason: 'revoked' } };
const EXPIRED = { details: { reason: 'expired' } };
const REGISTRATION = { pushToken: 'token', largeSaleThreshold: '500' };

const firestore = getAdminFirestore();
const { callFunction } = createClient();
const redeemCode = (request) => callFunction('redeemPairing', request);

let pos;

beforeAll(() => setLogLevel('silent'));
beforeEach(async () => {
  pos = await createEmulatorPos();
});
afterAll(closeClients);

describe('redeemPairing', () => {
  it('lets exactly one of two concurrent callers use a code', async () => {
    const payload = await pos.createPairingCode();
    const results = await Promise.allSettled([redeemCode(payload), redeemCode(payload)]);
    expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([EXPIRED]);
    expect(await pos.listDevices()).toHaveLength(1);
  });

  it('reports a code past its stored expiry as expired', async () => {
    const payload = await pos.createPairingCode();
    await getPairingCodes(firestore, pos.branchId).doc(hashSecret(payload.code)).update({ exp: 1 });
    await expect(redeemCode(payload)).rejects.toMatchObject(EXPIRED);
  });

  it.each([
    ['an unknown code', () => ({ code: 'unknown' })],
    ['a malformed branch id', () => ({ branchId: 'a/b' })],
    ['a code of another branch', async () => ({ branchId: (await createEmulatorPos()).branchId })],
  ])('reports %s as invalid', async (_description, getOverrides) => {
    const request = { ...(await pos.createPairingCode()), ...(await getOverrides()) };
    await expect(redeemCode(request)).rejects.toMatchObject({ details: { reason: 'invalid' } });
  });
});

describe('a paired device', () => {
  let device;

  const getRegistration = async ({ id }) =>
    (await getDevices(firestore, pos.branchId).doc(id).get()).get('pushRegistration');

  beforeEach(async () => {
    device = await pairDevice(pos, 'Office phone');
  });

  it('has its branch and device as claims', async () => {
    const { claims } = await device.auth.currentUser.getIdTokenResult();
    expect(claims).toMatchObject({ branchId: pos.branchId, deviceId: device.id });
  });

  it('is listed for the POS without its push registration', async () => {
    const time = expect.any(String);
    expect(await pos.listDevices()).toEqual([
      { id: device.id, name: 'Office phone', pairedAt: time, lastSignInAt: time },
    ]);
  });

  it('leaves no code, device token or API key in the database', async () => {
    const stored = [];
    for (const getCollection of [getApiKeys, getDevices, getPairingCodes]) {
      const { docs } = await getCollection(firestore, pos.branchId).get();
      stored.push(docs.map((document) => [document.id, document.data()]));
    }
    const secrets = [device.code, device.credentials.deviceToken, pos.apiKey];
    expect(secrets.filter((secret) => JSON.stringify(stored).includes(secret))).toEqual([]);
  });

  it('signs in again with its device token', async () => {
    const client = createClient();
    const { customToken } = await callFunction('exchangeDeviceToken', device.credentials);
    await client.signIn(customToken);
    expect(await client.readBranch(pos.branchId)).toMatchObject({ name: 'Harbor Street' });
  });

  it('cannot sign in with its device id as the token', async () => {
    const credentials = { branchId: pos.branchId, deviceToken: device.id };
    await expect(callFunction('exchangeDeviceToken', credentials)).rejects.toMatchObject(REVOKED);
  });

  it('registers push only for itself, whatever the request names', async () => {
    const other = await pairDevice(pos);
    await device.callFunction('registerPush', { ...REGISTRATION, deviceId: other.id });
    expect(await Promise.all([device, other].map(getRegistration))).toEqual([REGISTRATION, null]);
  });

  it('unregisters push only for itself, whatever the request names', async () => {
    const devices = [device, await pairDevice(pos)];
    for (const client of devices) await client.callFunction('registerPush', REGISTRATION);
    await device.callFunction('unregisterPush', { deviceId: devices[1].id });
    expect(await Promise.all(devices.map(getRegistration))).toEqual([null, REGISTRATION]);
  });

  it('cannot register a negative threshold', async () => {
    const request = device.callFunction('registerPush', {
      pushToken: null,
      largeSaleThreshold: '-1',
    });
    await expect(request).rejects.toThrow('largeSaleThreshold');
  });

  it.each(['exchangeDeviceToken', 'registerPush', 'unregisterPush'])(
    'is refused by %s after revocation',
    async (name) => {
      await pos.revokeDevice(device.id);
      const request = device.callFunction(name, { ...device.credentials, ...REGISTRATION });
      await expect(request).rejects.toMatchObject(REVOKED);
    },
  );

  it("cannot be revoked by another branch's POS", async () => {
    const otherPos = await createEmulatorPos();
    await expect(otherPos.revokeDevice(device.id)).rejects.toThrow('404');
    expect(await pos.listDevices()).toHaveLength(1);
  });

  it('loses access when it is unpaired without a sign-in', async () => {
    await callFunction('unpairDevice', device.credentials);
    await expect(device.readBranch(pos.branchId)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

it('accepts unpairDevice for a device that no longer exists', async () => {
  expect(
    await callFunction('unpairDevice', { branchId: pos.branchId, deviceToken: 'old' }),
  ).toEqual({});
});

it.each(['registerPush', 'unregisterPush'])('refuses %s without a sign-in', async (name) => {
  await expect(callFunction(name, REGISTRATION)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
