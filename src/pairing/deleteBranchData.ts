import { deleteAlertLog } from '@/alerts/alertLogStorage';
import type { BranchCache } from '@/cache/branchCache';
import type { Services } from '@/services';
import type { Backend } from '@/services/backend';
import type { DeviceCredentials } from '@contract/callables';

import type { DeviceTokens } from './deviceTokens';
import { deletePairing } from './pairingStorage';

/** Deletes everything that the phone holds of a branch, without waiting for the network. */
export async function deleteBranchData(
  services: Services,
  tokens: DeviceTokens,
  branchId: string,
  cache: BranchCache,
): Promise<void> {
  await cache.deleteAll();
  await services.sharing.deleteSharedFiles(branchId);
  await services.push.cancelNotifications(branchId);
  await deleteAlertLog(services.keyValueStore, branchId);
  const credentials = await tokens.moveTokenToQueue(branchId);
  // Last, so that after a crash the branch is still listed and can be unpaired again.
  await deletePairing(services.keyValueStore, branchId);

  if (credentials) void unregisterPush(services.backend, credentials).then(tokens.flushUnpairQueue);
}

async function unregisterPush(backend: Backend, credentials: DeviceCredentials): Promise<void> {
  const session = backend.openSession(credentials);
  // No retry is needed: unpairDevice, which is retried, deletes the registration too.
  await session.unregisterPush().catch(() => undefined);
  await session.close();
}
