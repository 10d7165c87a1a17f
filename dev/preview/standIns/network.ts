import type { NetworkMonitor } from '@/services/device';

import { systemSettings } from './systemSettings';

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isOnline(),
  onChange(listener) {
    const controller = new AbortController();
    const reportState = () => listener(isOnline());
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, reportState, { signal: controller.signal });
    }
    controller.signal.addEventListener('abort', systemSettings.subscribe(reportState));
    return () => controller.abort();
  },
};

function isOnline(): boolean {
  return navigator.onLine && !systemSettings.getState().isAirplaneMode;
}
