import { isRecordCurrent } from '@/alerts/alertTarget';
import { markIdsRead } from '@/domain/alertLog';
import { getUnreadIds } from '@/queries/alertHistory';
import type { AlertTarget } from '@/services/push';

import { getPairedBranch, type CoreStores } from './coreStores';
import type { Runtime } from './runtime';

function markAlertsRead({ branches, toasts }: CoreStores, branchId: string, ids: string[]): void {
  branches
    .getState()
    .updateAlertLog(branchId, (log) => markIdsRead(log, ids))
    .catch(() => toasts.getState().showToast('Could not mark as read — free up some storage'));
}

export function markAllAlertsRead(stores: CoreStores): void {
  for (const branch of stores.branches.getState().branches) {
    markAlertsRead(stores, branch.id, getUnreadIds(branch));
  }
}

/** Marks the alert as read and makes its branch the active one. */
export function selectAlert(stores: CoreStores, { branchId, alertId }: AlertTarget): void {
  markAlertsRead(stores, branchId, [alertId]);
  void stores.settings.getState().updateSettings({ activeBranchId: branchId });
}

/** Syncs, in any mode, unless the alert's record is current. Resolves with true once it is. */
export async function syncAlertRecord(runtime: Runtime, target: AlertTarget): Promise<boolean> {
  const getBranch = () => getPairedBranch(runtime, target.branchId);
  const cache = getBranch()?.cache;
  if (!cache) return false;
  if (isRecordCurrent(cache, target)) return true;
  if (!runtime.device.getState().isOnline) return false;

  const startTime = new Date().toISOString();
  await runtime.sync.getState().syncBranch(target.branchId);
  // A POS can publish an alert without changing its record, whose collection then stays older.
  const hasSynced = (getBranch()?.pairing.lastSyncAt ?? '') >= startTime;
  return hasSynced || isRecordCurrent(cache, target);
}
