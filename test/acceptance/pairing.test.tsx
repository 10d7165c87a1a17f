import { screen, waitFor } from '@testing-library/react-native';

import { buildSnapshot } from '../fakes/recordBuilders';
import {
  createEmulatorServices,
  createPublishedPos,
  expectText,
  renderPairedApp,
  scanPayload,
} from '../support/emulatorApp';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** Unpairing calls two functions in sequence, and the emulator cold-starts a process for each. */
const UNPAIR_TIMEOUT_MS = 60_000;

jest.setTimeout(2 * UNPAIR_TIMEOUT_MS);

const SNAPSHOT = {
  salesTotal: '4286.50',
  salesCount: 142,
  revenue: '3968.98',
  profit: '1214.30',
  expenses: '386',
  customerDuesTotal: '2940.75',
  pendingPoCount: 4,
};

const createPos = () => createPublishedPos({ snapshot: buildSnapshot(SNAPSHOT) });

async function openScan(cameraState = {}) {
  const services = createEmulatorServices();
  Object.assign(services.camera, cameraState);
  const runtime = await renderApp(services);
  await pressButton('Scan pairing code');
  return { services, runtime };
}

/** Creates a real code, and moves its expiry into the past on the server too. */
async function createExpiredCode(pos) {
  const payload = await pos.createPairingCode();
  const exp = payload.exp - 360;
  const codes = globalThis.emulator
    .getAdminFirestore()
    .collection(`branches/${pos.branchId}/pairingCodes`);
  const [reference] = await codes.listDocuments();
  await reference.update('exp', exp);
  return { ...payload, exp };
}

describe('pairing', () => {
  it('lists the scanned branch, whose Dashboard shows all seven figures', async () => {
    const pos = await createPos();
    const { services } = await openScan();

    await scanPayload(services, await pos.createPairingCode());
    await screen.findByRole('heading', { name: 'Branches' });
    await pressButton(/^Harbor Street/);

    for (const figure of [
      '$3,968.98',
      '$4,286.50',
      '142',
      '$1,214.30',
      '$386.00',
      '$2,940.75',
      '4',
    ]) {
      await expectText(figure);
    }
  });
});

describe('expired code', () => {
  it('shows the expiry message and adds no branch', async () => {
    const pos = await createPos();
    const { services, runtime } = await openScan();

    await scanPayload(services, await createExpiredCode(pos));

    await expectText('Code expired — refresh it on the desktop');
    expect(runtime.branches.getState().branches).toEqual([]);
  });
});

describe('camera permission', () => {
  it('explains a denial and opens the system settings', async () => {
    const { services } = await openScan({ permission: 'askable', promptResult: 'blocked' });
    await expectText('Camera access is off');

    await pressButton('Open settings');

    expect(services.device.settingsOpenCount).toBe(1);
  });
});

describe('revocation', () => {
  it('marks the branch and keeps its cached figures readable', async () => {
    const pos = await createPos();
    await renderPairedApp([pos]);
    await pos.revokeDevice((await pos.listDevices())[0].id);

    await pressButton('Sync now');

    await expectText('Pairing removed on desktop');
    await expectText('$3,968.98');
    await pressButton(/Harbor Street/);
    await expectText('Revoked');
  });
});

describe('multiple branches', () => {
  it('shows each Dashboard with its own currency and figures', async () => {
    const nakano = await createPublishedPos(
      { snapshot: buildSnapshot({ revenue: '284073' }) },
      { name: 'Nakano', currency: 'JPY' },
    );
    await renderPairedApp([await createPos(), nakano]);
    await expectText('$3,968.98');

    await pressButton(/Harbor Street/);
    await pressControl('radio', /Nakano/);

    await expectText('¥284,073');
    expect(screen.queryAllByText(/\$/)).toEqual([]);
  });
});

describe('unpair', () => {
  it('deletes the cache and device of the last branch, and returns to Welcome', async () => {
    const pos = await createPos();
    const { services } = await renderPairedApp([pos]);

    for (const name of [
      /Harbor Street/,
      'All branches',
      'Edit',
      'Unpair Harbor Street',
      'Unpair',
    ]) {
      await pressButton(name);
    }

    await expectText('Scan pairing code');
    await waitFor(async () => expect(await pos.listDevices()).toHaveLength(0), {
      timeout: UNPAIR_TIMEOUT_MS,
      interval: 500,
    });
    expect(services.files.texts.size).toBe(0);
  });
});
