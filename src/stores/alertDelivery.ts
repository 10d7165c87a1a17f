import { buildNotifications } from '@/alerts/buildNotifications';
import { selectNewAlerts } from '@/alerts/selectNewAlerts';
import { addUnreadIds } from '@/domain/alertLog';
import { loadAlerts } from '@/queries/alertHistory';
import { getCollectionUpdatedAt, isCollectionCurrent } from '@/sync/cursorRules';
import { syncCollection } from '@/sync/syncCollection';
import type { BranchDocument, BranchProfile } from '@contract/branch';
import type { AlertEvent } from '@contract/documents';

import { findBranch, type PairedBranch } from './branchStore';
import { createSyncContext, type CoreStores } from './coreStores';

/** Loads the alerts up to `document`, and announces each new one as unread and as a notification. */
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
  const state = stores.branches.getState();
  const currentBranch = findBranch(state, id);
  if (!currentBranch || connection.signal.aborted) return;
  if (!isCollectionCurrent(cache.getCollection('alerts'), updatedAt)) {
    throw new Error(`The alerts cursor of branch "${id}" was reset during the read`);
  }

  const toggles = stores.settings.getState().alerts;
  const alerts = selectNewAlerts(cachedAlerts, currentBranch, document, toggles).reverse();
  const alertIds = alerts.map((alert) => alert.id);
  // Saved first, so that a process that is killed here does not notify again.
  try {
    await state.updateAlertLog(id, (log) => addUnreadIds(log, alertIds));
    await state.updatePairing(id, { notifiedUpdatedAt: updatedAt });
  } finally {
    // After a failed save the ids are still logged in memory, so the retry would skip them.
    await displayAlerts(stores, document, alerts);
  }
}

async function displayAlerts(
  { branches, services: { device, push }, settings }: CoreStores,
  profile: BranchProfile,
  alerts: AlertEvent[],
): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  const isPaired = () => findBranch(branches.getState(), profile.id) !== undefined;
  const isRedacted = settings.getState().isAppLockEnabled;
  const notifications = buildNotifications(alerts, { profile, locale: device.locale, isRedacted });
  for (const notification of notifications) {
    if (isPaired()) await push.displayNotification(notification);
  }
  // Unpairing cannot cancel a notification whose display is still in flight.
  if (!isPaired()) await push.cancelNotifications(profile.id);
}
