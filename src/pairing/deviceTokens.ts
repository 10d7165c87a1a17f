import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { coalesceCalls } from '@/lib/coalesceCalls';
import { serializeWithVersion } from '@/lib/formatVersion';
import { parseJson } from '@/lib/parseJson';
import type { Services } from '@/services';
import { deviceCredentialsSchema, type DeviceCredentials } from '@contract/callables';

const QUEUE_KEY = 'unpair-queue';
const queueSchema = z.object({ devices: z.array(deviceCredentialsSchema) }).catch({ devices: [] });

const getTokenKey = (branchId: string) => `device-token.${branchId}`;

export type DeviceTokens = ReturnType<typeof createDeviceTokens>;

/**
 * Keeps each branch's device token in secure storage. A token that is no longer in use waits in a
 * queue until the server has deleted its device, so that unpairing works offline.
 */
export function createDeviceTokens({
  backend,
  secureStore,
}: Pick<Services, 'backend' | 'secureStore'>) {
  const queueMutex = new Mutex();

  async function readQueue(): Promise<DeviceCredentials[]> {
    return queueSchema.parse(parseJson(await secureStore.getItem(QUEUE_KEY))).devices;
  }

  function editQueue(editDevices: (devices: DeviceCredentials[]) => DeviceCredentials[]) {
    return queueMutex.runExclusive(async () => {
      const devices = editDevices(await readQueue());
      if (devices.length === 0) return secureStore.removeItem(QUEUE_KEY);
      return secureStore.setItem(QUEUE_KEY, serializeWithVersion({ devices }));
    });
  }

  async function getCredentials(branchId: string): Promise<DeviceCredentials | null> {
    const deviceToken = await secureStore.getItem(getTokenKey(branchId));
    return deviceToken === null ? null : { branchId, deviceToken };
  }

  async function replaceToken({ branchId, deviceToken }: DeviceCredentials): Promise<void> {
    const previous = await getCredentials(branchId);
    await secureStore.setItem(getTokenKey(branchId), deviceToken);
    if (previous) await editQueue((devices) => [...devices, previous]);
  }

  /** Resolves with the queued credentials, or with null when the branch has no token. */
  async function moveTokenToQueue(branchId: string): Promise<DeviceCredentials | null> {
    const credentials = await getCredentials(branchId);
    if (credentials) await editQueue((devices) => [...devices, credentials]);
    await secureStore.removeItem(getTokenKey(branchId));
    return credentials;
  }

  const flushUnpairQueue = coalesceCalls(async () => {
    try {
      for (const credentials of await readQueue()) {
        await backend.unpairDevice(credentials);
        await editQueue((devices) =>
          devices.filter(({ deviceToken }) => deviceToken !== credentials.deviceToken),
        );
      }
    } catch {
      // The remaining devices stay queued for the next launch, foreground or reconnection.
    }
  });

  return { getCredentials, replaceToken, moveTokenToQueue, flushUnpairQueue };
}
