import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { loadProductionEntry } from '../support/productionEntry';

// With an empty Jest cache, this file transforms every module of the app.
jest.setTimeout(180_000);
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: async () => {} }));
jest.mock('expo-task-manager');
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.doMock('@/routes', () => ({ routes: getMockContext('./src/app') }));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => loadProductionEntry());

it('defines the background job before any view is mounted', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('boots a fresh install to the Welcome screen', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const Root = getRootComponent();
  render(<Root />);
  expect(
    await screen.findByRole('button', { name: 'Scan pairing code' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
});
