import { matchesAlertFilter } from '@/domain/alertFilter';
import { getLoggedIds, type AlertLog } from '@/domain/alertLog';
import type { Settings } from '@/domain/settings';
import type { Pairing } from '@/pairing/pairingStorage';
import { getCollectionUpdatedAt } from '@/sync/cursorRules';
import { getEffectiveThreshold } from '@contract/alertRules';
import type { BranchDocument } from '@contract/branch';
import type { AlertEvent } from '@contract/documents';

/** Returns the `alerts` to deliver. Those newer than `document` are left to the next check. */
export function selectNewAlerts(
  alerts: readonly AlertEvent[],
  { pairing, alertLog }: { pairing: Pairing; alertLog: AlertLog },
  document: BranchDocument,
  toggles: Settings['alerts'],
): AlertEvent[] {
  const endUpdatedAt = getCollectionUpdatedAt(document, 'alerts');
  const threshold = getEffectiveThreshold(pairing.largeSaleThreshold, document.largeSaleThreshold);
  const loggedIds = getLoggedIds(alertLog);
  return alerts.filter(
    (alert) =>
      alert.updatedAt > pairing.notifiedUpdatedAt &&
      alert.updatedAt <= endUpdatedAt &&
      // A POS can upload its own old alerts after the pairing.
      alert.createdAt >= pairing.pairedUpdatedAt &&
      // A large sale gets a new `updatedAt` when it reaches another phone's threshold.
      !loggedIds.has(alert.id) &&
      matchesAlertFilter(alert, { toggles, threshold }),
  );
}
