import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildProduct } from '../fakes/recordBuilders';
import { pressButton, pressControl, renderApp, setAppState } from '../support/renderApp';
import { createSyncedPhone } from '../support/testPhone';

const PRODUCT_PATH = '/product?id=product-1';
const PRICE = '$4.50';
const LOCK_TITLE = 'Tillsight is locked';

const getRealTime = Date.now;
afterEach(() => {
  Date.now = getRealTime;
});

async function launchApp(path, { isAppLockEnabled = true, ...screenLockState } = {}) {
  const { services, pos } = await createSyncedPhone(
    { products: [buildProduct()] },
    { settings: { isAppLockEnabled } },
  );
  const screenLock = Object.assign(services.screenLock, screenLockState);
  jest.spyOn(screenLock, 'authenticateUser');
  return { services, pos, screenLock, runtime: await renderApp(services, path) };
}

/** Launches the app, passes the first prompt and refuses each later one. */
async function launchUnlockedApp(path = PRODUCT_PATH) {
  const phone = await launchApp(path);
  phone.screenLock.promptResult = false;
  return phone;
}

async function runInBackground(clockChangeMs) {
  await setAppState('background');
  Date.now = () => getRealTime() + clockChangeMs;
  await setAppState('active');
}

async function unlockApp(screenLock) {
  screenLock.promptResult = true;
  await pressButton('Unlock');
}

describe('the lock', () => {
  it('shows a deep link only after unlocking', async () => {
    const { screenLock } = await launchApp(PRODUCT_PATH, { promptResult: false });
    expect(await screen.findByText(PRICE, { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByText(PRICE)).toBeNull();

    await unlockApp(screenLock);

    expect(screen.getByText(PRICE)).toBeVisible();
  });

  it('shows the record of a tapped notification only after unlocking', async () => {
    const { services, pos, screenLock } = await launchApp('/', { promptResult: false });
    const target = {
      branchId: pos.branchId,
      alertId: 'alert-1',
      type: 'lowStock',
      refId: 'product-1',
      updatedAt: new Date(0).toISOString(),
    };
    await act(async () => services.push.emitTap(target));
    expect(await screen.findByText(PRICE, { includeHiddenElements: true })).not.toBeVisible();

    await unlockApp(screenLock);

    expect(screen.getByText(PRICE)).toBeVisible();
  });

  it('covers the screen as soon as the app is in the background', async () => {
    await launchUnlockedApp();
    await screen.findByText(PRICE);

    await setAppState('background');

    expect(screen.queryByText(PRICE)).toBeNull();
  });

  it('does not lock after 30 seconds in the background', async () => {
    await launchUnlockedApp();

    await runInBackground(30_000);

    expect(await screen.findByText(PRICE)).toBeVisible();
  });

  it.each([
    ['after a minute in the background', 60_000],
    ['when the clock was set back', -3_600_000],
  ])('locks %s', async (_, clockChangeMs) => {
    await launchUnlockedApp();

    await runInBackground(clockChangeMs);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('never locks while it is turned off', async () => {
    await launchApp(PRODUCT_PATH, { isAppLockEnabled: false, promptResult: false });

    await runInBackground(60_000);

    expect(await screen.findByText(PRICE)).toBeVisible();
  });

  it('does not prompt again when the app returns from a refused prompt', async () => {
    const { screenLock } = await launchApp('/', { promptResult: false });

    await runInBackground(90_000);

    expect(screenLock.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('does not count the time that the prompt keeps the app in the background', async () => {
    let resolvePrompt;
    const authenticateUser = () => new Promise((resolve) => (resolvePrompt = resolve));
    await launchApp(PRODUCT_PATH, { authenticateUser });
    await setAppState('background');
    Date.now = () => getRealTime() + 90_000;

    await act(async () => resolvePrompt(true));
    await setAppState('active');

    expect(await screen.findByText(PRICE)).toBeVisible();
  });

  it('stays locked when the prompt throws', async () => {
    await launchApp('/', { authenticateUser: () => Promise.reject(new Error('Injected failure')) });

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it.each([
    ['dialog', 'Clear cached data', 'Clear cached data?'],
    ['sheet', 'Appearance', 'Follows your phone'],
  ])('hides an open %s until unlocking', async (_, buttonName, text) => {
    const { screenLock } = await launchUnlockedApp('/settings');
    await pressButton(buttonName);
    await runInBackground(60_000);
    expect(screen.queryByText(text)).toBeNull();

    await unlockApp(screenLock);

    expect(screen.getByText(text)).toBeVisible();
  });

  it('neither shows nor announces a toast', async () => {
    const { runtime } = await launchApp('/', { promptResult: false });

    await act(async () => runtime.toasts.getState().showToast('Sale of $650'));

    expect(screen.queryByText('Sale of $650', { includeHiddenElements: true })).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Sale of $650');
  });

  it('lets the owner continue after removing the screen lock of the phone', async () => {
    await launchApp('/settings', { hasEnrollment: false, promptResult: false });

    await pressButton('Continue');

    expect(await screen.findByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('needs the prompt again once the phone has a new screen lock', async () => {
    const { screenLock } = await launchApp('/', { hasEnrollment: false, promptResult: false });
    screenLock.hasEnrollment = true;

    await pressButton('Continue');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

describe('the setting', () => {
  it.each([
    { isAppLockEnabled: false, promptResult: true, expected: true },
    { isAppLockEnabled: false, promptResult: false, expected: false },
    { isAppLockEnabled: true, promptResult: true, expected: false },
    { isAppLockEnabled: true, promptResult: false, expected: true },
  ])(
    'goes from $isAppLockEnabled to $expected on prompt result $promptResult',
    async ({ isAppLockEnabled, promptResult, expected }) => {
      const { screenLock } = await launchApp('/settings', { isAppLockEnabled });
      screenLock.promptResult = promptResult;

      await pressControl('switch', 'App lock');

      expect(screen.getByRole('switch', { name: 'App lock', checked: expected })).toBeVisible();
      expect(screenLock.isSwitcherHidden).toBe(expected);
    },
  );

  it('explains that the phone needs a screen lock', async () => {
    const { runtime } = await launchApp('/settings', {
      isAppLockEnabled: false,
      hasEnrollment: false,
    });

    await pressControl('switch', 'App lock');

    expect(screen.getByText('Set a screen lock first')).toBeOnTheScreen();
    expect(runtime.settings.getState().isAppLockEnabled).toBe(false);
  });
});

it('removes displayed notifications when the lock is turned on', async () => {
  const { services, pos } = await launchApp('/settings', { isAppLockEnabled: false });
  await services.push.displayNotification({ branchId: pos.branchId, title: 'Large sale: $650.00' });

  await pressControl('switch', /App lock/);

  expect(services.push.notifications).toEqual([]);
});
