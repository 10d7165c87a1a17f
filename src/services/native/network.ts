import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let wasOnline: boolean | undefined;

  function publishState({ isInternetReachable }: NetworkState): boolean {
    const isOnline = isInternetReachable !== false;
    // Android emits an event for every change of a network's capabilities, such as its bandwidth.
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
    return isOnline;
  }

  const refreshState = () => getNetworkStateAsync().then(publishState);

  addNetworkStateListener(publishState);
  // Android can block a background app's network access, and emits no event when it restores it.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshState();
  });

  return {
    isOnline: refreshState,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
