import { buildNotifications } from '@/alerts/buildNotifications';
import { selectNewAlerts } from '@/alerts/selectNewAlerts';
import { addUnreadIds } from '@/domain/alertLog';
import { loadAlerts } from '@/queries/alertHistory';
import { getCollectionUpdatedAt, isCollectionCurrent } from '@/sync/cursorRules';
import { syncCollection } from '@/sync/syncCollection';
import type { BranchDocument, BranchProfile } from '@contract/branch';
import type { AlertEvent } from '@contract/documents';

import type { PairedBranch } from './branchStore';
import { createSyncContext, getPairedBranch, type CoreStores } from './coreStores';

/** Loads the alerts up to `document`, logs each new one as unread and displays its notification. */
export async function deliverNewAlerts(
  stores: CoreStores,
  branch: PairedBranch,
  document: BranchDocument,
): Promise<void> {
  const { id, cache, connection } = branch;
  const updatedAt = getCollectionUpdatedAt(document, 'alerts');
  if (updatedAt <= branch.pairing.notifiedUpdatedAt) return;

  await syncCollection(await createSyncContext(stores, branch), 'alerts', document);
  const cachedAlerts = await loadAlerts(cache);
  const currentBranch = getPairedBranch(stores, id);
  if (!currentBranch || connection.signal.aborted) return;
  if (!isCollectionCurrent(cache.getCollection('alerts'), updatedAt)) {
    throw new Error(`The alerts cursor of branch "${id}" was reset during the read`);
  }

  const toggles = stores.settings.getState().alerts;
  const alerts = selectNewAlerts(cachedAlerts, currentBranch, document, toggles).reverse();
  const alertIds = alerts.map((alert) => alert.id);
  const { updateAlertLog, updatePairing } = stores.branches.getState();
  // Saved first, so that a process that is killed here does not notify again.
  try {
    await updateAlertLog(id, (log) => addUnreadIds(log, alertIds));
    await updatePairing(id, { notifiedUpdatedAt: updatedAt });
  } finally {
    // After a failed save the ids are still logged in memory, so the retry would skip them.
    await displayAlerts(stores, document, alerts);
  }
}

async function displayAlerts(
  stores: CoreStores,
  profile: BranchProfile,
  alerts: AlertEvent[],
): Promise<void> {
  const { device, push } = stores.services;
  if ((await push.getPermission()) !== 'granted') return;
  const isPaired = () => getPairedBranch(stores, profile.id) !== undefined;
  const isRedacted = stores.settings.getState().isAppLockEnabled;
  const notifications = buildNotifications(alerts, { profile, locale: device.locale, isRedacted });
  for (const notification of notifications) {
    if (isPaired()) await push.displayNotification(notification);
  }
  // Unpairing cannot cancel a notification whose display is still in flight.
  if (!isPaired()) await push.cancelNotifications(profile.id);
}
