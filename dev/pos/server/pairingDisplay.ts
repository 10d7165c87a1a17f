import type { PairingPayload } from '@contract/callables';

import type { PosClient } from '../posClient';

/** Holds the pairing code that a branch's page shows. */
export function createPairingDisplay(client: Pick<PosClient, 'createPairingCode' | 'listDevices'>) {
  let payload: PairingPayload | null = null;
  let knownDeviceIds = new Set<string>();

  return {
    /** Replaces a code that has expired, or that a new device may have redeemed. */
    async getPairing() {
      const devices = await client.listDevices();
      const hasNewDevice = devices.some(({ id }) => !knownDeviceIds.has(id));
      if (!payload || hasNewDevice || payload.exp * 1000 <= Date.now()) {
        payload = await client.createPairingCode();
        knownDeviceIds = new Set(devices.map(({ id }) => id));
      }
      return { devices, codeText: JSON.stringify(payload), expiryTime: payload.exp * 1000 };
    },
    discardCode() {
      payload = null;
    },
  };
}
