import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createNetworkMonitor } from './network';

jest.mock('expo-network');

const listener = jest.fn();
const emitState = (isInternetReachable) =>
  addNetworkStateListener.mock.lastCall[0]({ isInternetReachable });
let monitor;

beforeEach(() => {
  jest.clearAllMocks();
  monitor = createNetworkMonitor();
});

it('is offline on a connected network without internet access', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  expect(await monitor.isOnline()).toBe(false);
});

it('shares one native subscription between listeners', () => {
  monitor.onChange(jest.fn());
  monitor.onChange(listener);
  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
});

it('ignores events that repeat the current state', () => {
  monitor.onChange(listener);
  [true, true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('does not call an unsubscribed listener', () => {
  const unsubscribe = monitor.onChange(listener);
  unsubscribe();
  emitState(false);
  expect(listener).not.toHaveBeenCalled();
});

it('reads the state again when the app enters the foreground', async () => {
  emitState(false);
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  const nextState = new Promise((resolve) => monitor.onChange(resolve));
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(await nextState).toBe(true);
});
