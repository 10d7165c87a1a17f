import type { BranchConnection } from '@/pairing/branchConnection';
import type { BranchDocument } from '@contract/branch';

import { deliverNewAlerts } from './alertDelivery';
import type { PairedBranch } from './branchStore';
import { getPairedBranch, type CoreStores } from './coreStores';
import { createRetryingTask } from './retryingTask';

export type AlertChecker = ReturnType<typeof createAlertChecker>;

/** A requested check. Each request is a new object, so that a check can detect a later one. */
interface CheckRequest {
  /** Null when the check must fetch the branch document. */
  document: BranchDocument | null;
}

/** Returns true when a sync has cached alerts that neither a check nor `document` covers. */
function isCacheAhead({ cache, pairing }: PairedBranch, document?: BranchDocument): boolean {
  const { completedUpdatedAt } = cache.getCollection('alerts');
  if (completedUpdatedAt === null || completedUpdatedAt <= pairing.notifiedUpdatedAt) return false;
  return !document || completedUpdatedAt > document.updatedAt;
}

/** Resolves with the branch document to check, or with undefined when nothing is new. */
async function resolveDocument(branch: PairedBranch, request: CheckRequest | undefined) {
  const document = request?.document;
  if (document !== null && !isCacheAhead(branch, document)) return document;
  const session = await branch.connection.getSession();
  return session.getBranch();
}

/** Settings and the alert list need the desktop's threshold in manual mode too. */
async function saveDesktopThreshold(stores: CoreStores, document: BranchDocument) {
  const { id, largeSaleThreshold } = document;
  const profile = getPairedBranch(stores, id)?.pairing.profile;
  if (!profile || profile.largeSaleThreshold === largeSaleThreshold) return;
  await stores.branches
    .getState()
    .updatePairing(id, { profile: { ...profile, largeSaleThreshold } });
}

/** Creates the one path by which alerts from any source become notifications. No method rejects. */
export function createAlertChecker(stores: CoreStores) {
  /** A request stays here until its check succeeds, so that a retry repeats it. */
  const pendingRequests = new WeakMap<BranchConnection, CheckRequest>();

  const runCheck = createRetryingTask(stores, async (branch) => {
    const request = pendingRequests.get(branch.connection);
    const document = await resolveDocument(branch, request);
    if (!document) return;

    await deliverNewAlerts(stores, branch, document);
    await saveDesktopThreshold(stores, document);
    const hasLaterRequest = pendingRequests.get(branch.connection) !== request;
    if (!hasLaterRequest) pendingRequests.delete(branch.connection);
  });

  function checkDocument(branchId: string, document: BranchDocument | null): Promise<void> {
    const branch = getPairedBranch(stores, branchId);
    if (branch) pendingRequests.set(branch.connection, { document });
    return runCheck(branchId);
  }

  return {
    checkDocument,
    checkServer: (branchId: string) => checkDocument(branchId, null),
    /** Makes no request unless a sync has cached new alerts. */
    checkCache: runCheck,
  };
}
