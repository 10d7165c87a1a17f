import { createStore } from 'zustand/vanilla';

import { runStoreEffect } from './storeEffect';

const CLOCK_TICK_MS = 15_000;

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** The time for labels such as "5 min ago" and "Today". At most CLOCK_TICK_MS old on screen. */
  now: number;
}

type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore() {
  return createStore<DeviceState>()(() => ({
    isOnline: true,
    isForeground: true,
    now: Date.now(),
  }));
}

export function runClock(device: DeviceStore): () => void {
  const updateTime = () => device.setState({ now: Date.now() });
  return runStoreEffect(
    [device],
    () => device.getState().isForeground,
    (isForeground) => {
      if (!isForeground) return;
      updateTime();
      const timer = setInterval(updateTime, CLOCK_TICK_MS);
      return () => clearInterval(timer);
    },
  );
}
