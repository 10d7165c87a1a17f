import type { BranchConnection } from '@/pairing/branchConnection';
import type { BranchDocument } from '@contract/branch';

import { deliverNewAlerts } from './alertDelivery';
import { createBranchTask } from './branchTask';
import { findBranch, type PairedBranch } from './branchStore';
import type { CoreStores } from './coreStores';

export type AlertChecker = ReturnType<typeof createAlertChecker>;

/** Returns true when a sync has cached alerts that neither a check nor `document` covers. */
function isCacheAhead({ cache, pairing }: PairedBranch, document?: BranchDocument): boolean {
  const { completedUpdatedAt } = cache.getCollection('alerts');
  if (completedUpdatedAt === null || completedUpdatedAt <= pairing.notifiedUpdatedAt) return false;
  return !document || completedUpdatedAt > document.updatedAt;
}

/** Settings and the alert list need the desktop's threshold in manual mode too. */
async function saveDesktopThreshold({ branches }: CoreStores, document: BranchDocument) {
  const { id, largeSaleThreshold } = document;
  const profile = findBranch(branches.getState(), id)?.pairing.profile;
  if (!profile || profile.largeSaleThreshold === largeSaleThreshold) return;
  await branches.getState().updatePairing(id, { profile: { ...profile, largeSaleThreshold } });
}

/** Creates the one path by which alerts from any source become notifications. No method rejects. */
export function createAlertChecker(stores: CoreStores) {
  /** The input of each branch's next check. A null `document` is requested from the server. */
  const pendingInputs = new WeakMap<BranchConnection, { document: BranchDocument | null }>();

  const runCheck = createBranchTask(stores, async (branch) => {
    const { connection } = branch;
    const input = pendingInputs.get(connection);
    let document = input?.document;
    if (document === null || isCacheAhead(branch, document)) {
      document = await (await connection.getSession()).getBranch();
    }
    if (!document) return;
    await deliverNewAlerts(stores, branch, document);
    await saveDesktopThreshold(stores, document);
    if (pendingInputs.get(connection) === input) pendingInputs.delete(connection);
  });

  function checkDocument(branchId: string, document: BranchDocument | null): Promise<void> {
    const branch = findBranch(stores.branches.getState(), branchId);
    if (branch) pendingInputs.set(branch.connection, { document });
    return runCheck(branchId);
  }

  return {
    checkDocument,
    checkServer: (branchId: string) => checkDocument(branchId, null),
    /** Makes no request unless a sync has cached new alerts. */
    checkCache: runCheck,
  };
}
