import { screen } from '@testing-library/react-native';
import { SplashScreen } from 'expo-router';

import { createRuntime } from '@/stores/runtime';

import { buildSnapshot } from '../fakes/recordBuilders';
import { pressButton, renderRuntime } from '../support/renderApp';
import { closeConnections, createSyncedPhone } from '../support/testPhone';

jest.mock('expo-router/build/utils/splash');

const STORAGE_ERROR = new Error('The database is locked');

let runtime;
let getItem;

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  SplashScreen.hideAsync.mockClear();
  const { services } = await createSyncedPhone({ snapshot: buildSnapshot({ revenue: '3968.98' }) });
  getItem = jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(STORAGE_ERROR);
  runtime = createRuntime(services);
  services.background.isEnabled = true;
  await renderRuntime(runtime);
});

afterEach(() => {
  closeConnections(runtime);
  console.error.mockRestore();
});

describe('when a storage read fails at launch', () => {
  it('shows the crash screen', async () => {
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('hides the splash screen', async () => {
    await screen.findByText('Something went wrong');
    expect(SplashScreen.hideAsync).toHaveBeenCalled();
  });

  it('keeps the background job scheduled', async () => {
    await screen.findByText('Something went wrong');
    expect(runtime.services.background.isEnabled).toBe(true);
  });

  it('opens the Dashboard on "Try again" once storage is readable', async () => {
    getItem.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByText('$3,968.98')).toBeOnTheScreen();
  });

  it('shows the crash screen again when the retry fails too', async () => {
    getItem.mockClear();
    await pressButton('Try again');
    expect(getItem).toHaveBeenCalled();
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });
});
