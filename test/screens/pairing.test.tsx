import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { triggerHaptic } from '@/lib/haptics';

import { buildSnapshot } from '../fakes/recordBuilders';
import { pressButton, renderSyncedApp, renderUnpairedApp, setAppState } from '../support/renderApp';
import { blockRequests } from '../support/testPhone';

jest.mock('@/lib/haptics');

const EXPIRED_MESSAGE = 'Code expired — refresh it on the desktop';

async function openScan(cameraState = {}) {
  const phone = await renderUnpairedApp();
  Object.assign(phone.services.camera, cameraState);
  await pressButton('Scan pairing code');
  jest.mocked(triggerHaptic).mockClear();
  return phone;
}

/** Reports `payload` twice before the next render, as a camera does. */
async function scanCode({ camera }, payload) {
  const { onScan } = camera.getViewfinder();
  await act(async () => [payload, payload].forEach((each) => onScan(JSON.stringify(each))));
}

const createExpiredCode = (pos) => ({ ...pos.createPairingCode(), code: 'expired', exp: 1 });
const listRedemptions = (server) =>
  server.requests.filter(({ method }) => method === 'redeemPairing');
const findHeading = (name) => screen.findByRole('heading', { name });

describe('a valid code', () => {
  it('is redeemed once, and shows the branch name', async () => {
    const { server, services, pos } = await openScan();

    await scanCode(services, pos.createPairingCode());

    expect(await findHeading('Harbor Street')).toBeOnTheScreen();
    expect(listRedemptions(server)).toHaveLength(1);
    expect(jest.mocked(triggerHaptic).mock.calls).toEqual([['success']]);
  });

  it('leads to Branch list with nothing behind it', async () => {
    const { services, pos } = await openScan();

    await scanCode(services, pos.createPairingCode());
    await findHeading('Branches');

    expect(router.canGoBack()).toBe(false);
    expect(screen.queryByRole('button', { name: /^Back/ })).toBeNull();
  });

  it('activates and syncs the added branch in manual mode', async () => {
    const { server, services } = await renderSyncedApp(
      '/scan',
      {},
      { settings: { syncMode: 'manual' } },
    );
    const pos = server.createBranch({ name: 'Nakano', currency: 'JPY' });
    pos.publish({ snapshot: buildSnapshot({ salesTotal: '1500' }) });

    await scanCode(services, pos.createPairingCode());

    expect(await screen.findByRole('button', { name: /¥1,500/ })).toBeSelected();
  });

  it.each([
    ['the switcher', [/Harbor Street/, 'Add branch']],
    ['Branch list', [/Harbor Street/, 'All branches', 'Add branch']],
  ])('scanned from %s leaves only the tabs behind Branch list', async (_origin, buttonNames) => {
    const { server, services } = await renderSyncedApp('/');
    for (const name of buttonNames) await pressButton(name);

    await scanCode(services, server.createBranch({ name: 'Airport' }).createPairingCode());
    await findHeading('Branches');
    await pressButton('Back to Dashboard');

    expect(router.canGoBack()).toBe(false);
  });

  it('restores a revoked branch without a duplicate row or screen', async () => {
    const { services, pos } = await renderSyncedApp('/branches');
    await act(async () => pos.revokeDevice(pos.listDevices()[0].id));
    await pressButton('Scan again');

    await scanCode(services, pos.createPairingCode());
    await findHeading('Branches');

    expect(screen.getByRole('button', { name: /Harbor Street/ })).toHaveTextContent(/OK/);
    expect(router.canGoBack()).toBe(false);
  });

  it('shows a busy state until the server answers', async () => {
    const { server, services, pos } = await openScan();
    blockRequests(server, () => true);

    await scanCode(services, pos.createPairingCode());

    expect(screen.getByRole('alert', { name: 'Pairing…' })).toBeOnTheScreen();
  });

  it('changes neither screen nor branch after the user has left', async () => {
    const { server, services } = await renderSyncedApp('/scan');
    const { releaseRequests } = blockRequests(server, ({ method }) => method === 'redeemPairing');
    await scanCode(services, server.createBranch({ name: 'Airport' }).createPairingCode());
    await pressButton('Back');

    jest.useFakeTimers();
    await act(async () => releaseRequests());
    await act(() => jest.advanceTimersByTimeAsync(3000));
    jest.useRealTimers();

    expect(screen.getByText('Paired with Airport')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.getByRole('button', { name: /Harbor Street/ })).toBeOnTheScreen();
  });
});

describe('a failed attempt', () => {
  it('says that another QR code is not a pairing code', async () => {
    const { services } = await openScan();

    await scanCode(services, { menu: 'lunch' });

    expect(screen.getByRole('alert', { name: 'Not a pairing code' })).toBeOnTheScreen();
  });

  it('reports an expired code once while it stays in view', async () => {
    const { server, services, pos } = await openScan();
    const payload = createExpiredCode(pos);

    await scanCode(services, payload);
    await scanCode(services, payload);

    expect(screen.getByRole('alert', { name: EXPIRED_MESSAGE })).toBeOnTheScreen();
    expect(listRedemptions(server)).toHaveLength(1);
    expect(jest.mocked(triggerHaptic).mock.calls).toEqual([['error']]);
  });

  it('does not delay a fresh code', async () => {
    const { services, pos } = await openScan();
    await scanCode(services, createExpiredCode(pos));

    await scanCode(services, pos.createPairingCode());

    expect(await findHeading('Harbor Street')).toBeOnTheScreen();
  });

  it('is reported in a toast after the user has left', async () => {
    const { server, services, pos } = await openScan();
    const { releaseRequests } = blockRequests(server, () => true);
    await scanCode(services, createExpiredCode(pos));
    await pressButton('Back');

    await act(async () => releaseRequests());

    expect(screen.getByText('Pairing failed — scan a new code')).toBeOnTheScreen();
  });

  it('says when the phone cannot store the pairing', async () => {
    const { services, pos } = await openScan();
    jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await scanCode(services, pos.createPairingCode());

    expect(screen.getByRole('alert', { name: /Could not save the pairing/ })).toBeOnTheScreen();
  });
});

describe('an unreachable server', () => {
  async function scanDuringOutage() {
    const phone = await openScan();
    const payload = phone.pos.createPairingCode();
    phone.server.setReachable(false);
    await scanCode(phone.services, payload);
    phone.server.setReachable(true);
    return { ...phone, payload };
  }

  it('shows a toast and adds no branch', async () => {
    const { runtime } = await scanDuringOutage();

    expect(screen.getByText(/Could not connect/)).toBeOnTheScreen();
    expect(runtime.branches.getState().branches).toEqual([]);
  });

  it('is retried with a button', async () => {
    await scanDuringOutage();

    await pressButton('Try again');

    expect(await findHeading('Harbor Street')).toBeOnTheScreen();
  });

  it.each([
    [4999, 1],
    [5000, 2],
  ])('has, with the code in view for %i ms, received %i requests', async (elapsedMs, expected) => {
    const startTime = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(startTime);
    const { server, services, payload } = await scanDuringOutage();

    clock.mockReturnValue(startTime + elapsedMs);
    await scanCode(services, payload);
    clock.mockRestore();

    expect(listRedemptions(server)).toHaveLength(expected);
  });
});

describe('the camera', () => {
  it('starts after the user allows it', async () => {
    const { services } = await openScan({ permission: 'askable' });

    expect(services.camera.getViewfinder().codeKind).toBe('pairing');
  });

  it.each(['askable', 'blocked'])(
    'offers the settings when a denial is %s',
    async (promptResult) => {
      const { services } = await openScan({ permission: 'askable', promptResult });
      const openSettings = jest.spyOn(services.device, 'openSettings');

      await pressButton('Open settings');

      expect(screen.getByText(/uses the camera only to read codes/)).toBeOnTheScreen();
      expect(openSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('starts on return from the settings', async () => {
    const { services } = await openScan({ permission: 'blocked' });
    services.camera.permission = 'granted';

    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });

  it('has a torch', async () => {
    const { services } = await openScan();

    await pressButton('Turn torch on');

    expect(services.camera.getViewfinder().isTorchOn).toBe(true);
  });

  it('can be restarted after an error', async () => {
    const { services } = await openScan();
    await act(async () => services.camera.getViewfinder().onError());
    await findHeading('The camera did not start');

    await pressButton('Try again');

    expect(services.camera.getViewfinder).not.toThrow();
  });

  it('stops while another screen covers Scan', async () => {
    const { services } = await renderSyncedApp('/scan');
    await screen.findByRole('button', { name: 'Turn torch on' });

    await act(async () => router.push('/branches'));

    expect(services.camera.getViewfinder).toThrow('No Viewfinder is mounted');
  });
});
