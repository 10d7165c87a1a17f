import { reachesThreshold } from '@contract/alertRules';
import type { AlertEvent } from '@contract/documents';
import type { Decimal } from '@contract/fields';
import type { AlertType } from '@contract/records';

import type { Settings } from './settings';

/** Each category has one toggle and one notification channel. */
export type AlertCategory = keyof Settings['alerts'];

export const ALERT_CATEGORIES: Record<AlertType, AlertCategory> = {
  lowStock: 'lowStock',
  dueOpened: 'dues',
  dueSettled: 'dues',
  largeSale: 'largeSale',
};

interface AlertFilter {
  toggles: Settings['alerts'];
  /** This phone's effective large-sale threshold. */
  threshold: Decimal | null;
}

/** The server derives a large sale for the threshold of any phone, so each phone applies its own. */
export function matchesAlertFilter({ type, amount }: AlertEvent, filter: AlertFilter): boolean {
  if (!filter.toggles[ALERT_CATEGORIES[type]]) return false;
  return type !== 'largeSale' || amount === null || reachesThreshold(amount, filter.threshold);
}
