import type { PairedBranch } from './branchStore';
import type { BranchTask } from './branchTask';
import type { CoreStores } from './coreStores';
import { createRetryingTask } from './retryingTask';
import { runStoreEffect } from './storeEffect';

function needsRegistration({ pairing }: PairedBranch): boolean {
  return pairing.registeredThreshold !== pairing.largeSaleThreshold;
}

async function registerPush({ branches, services }: CoreStores, branch: PairedBranch) {
  if (!needsRegistration(branch)) return;
  const { id, connection, pairing } = branch;
  const { largeSaleThreshold } = pairing;
  const { updatePairing } = branches.getState();
  // A request can reach the server and still fail here, which leaves the server's value unknown.
  await updatePairing(id, { registeredThreshold: null });
  const session = await connection.getSession();
  await session.registerPush({ pushToken: await services.push.getToken(), largeSaleThreshold });
  if (connection.signal.aborted) return;
  await updatePairing(id, { registeredThreshold: largeSaleThreshold });
}

/** The task makes no request for a branch whose threshold the server already holds. */
export function createRegistrationTask(stores: CoreStores): BranchTask {
  return createRetryingTask(stores, (branch) => registerPush(stores, branch));
}

/** Registers each new pairing and each changed threshold as soon as the phone is online. */
export function registerPushWhenOnline(
  { branches, device }: CoreStores,
  registerBranch: BranchTask,
): () => void {
  const getPendingBranches = () =>
    device.getState().isOnline ? branches.getState().branches.filter(needsRegistration) : [];

  return runStoreEffect(
    [branches, device],
    () =>
      getPendingBranches().flatMap(({ connection, pairing }) => [
        connection,
        pairing.largeSaleThreshold,
      ]),
    () => getPendingBranches().forEach(({ id }) => void registerBranch(id)),
  );
}
