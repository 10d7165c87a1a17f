import { ALERT_CATEGORIES } from '@/domain/alertFilter';
import { ALERT_TYPE_LABELS, describeAlert } from '@/domain/alertText';
import { formatCount } from '@/domain/numberFormat';
import type { AlertNotification } from '@/services/push';
import type { BranchProfile } from '@contract/branch';
import type { AlertEvent } from '@contract/documents';
import { ALERT_TYPES, type AlertType } from '@contract/records';

import { createAlertTarget } from './alertTarget';

const MAX_INDIVIDUAL_COUNT = 5;
const REDACTED_BODY = 'Open Tillsight to see the details.';
const SUMMARY_NOUNS: Record<AlertType, string> = {
  lowStock: 'low-stock item',
  dueOpened: 'new due',
  dueSettled: 'settled due',
  largeSale: 'large sale',
};

interface NotificationOptions {
  profile: BranchProfile;
  locale: string;
  /** Leaves out every figure and name. */
  isRedacted: boolean;
}

export function buildNotifications(
  alerts: AlertEvent[],
  options: NotificationOptions,
): AlertNotification[] {
  if (alerts.length > MAX_INDIVIDUAL_COUNT) return [buildSummary(alerts, options)];
  return alerts.map((alert) => buildNotification(alert, options));
}

function buildNotification(
  alert: AlertEvent,
  { profile, locale, isRedacted }: NotificationOptions,
): AlertNotification {
  const { title, detail } = describeAlert(alert, { locale, currency: profile.currency });
  return {
    id: alert.id,
    branchId: profile.id,
    channel: ALERT_CATEGORIES[alert.type],
    title: isRedacted ? ALERT_TYPE_LABELS[alert.type] : title,
    body: isRedacted ? REDACTED_BODY : `${detail} · ${profile.name}`,
    target: createAlertTarget(profile.id, alert),
  };
}

function buildSummary(
  alerts: AlertEvent[],
  { profile, locale, isRedacted }: NotificationOptions,
): AlertNotification {
  const title = `${formatCount(alerts.length, 'new alert', locale)} at ${profile.name}`;
  const typeCounts = ALERT_TYPES.flatMap((type) => {
    const count = alerts.filter((alert) => alert.type === type).length;
    return count > 0 ? formatCount(count, SUMMARY_NOUNS[type], locale) : [];
  });
  return {
    id: `summary:${alerts[0]?.id}`,
    branchId: profile.id,
    channel: 'summary',
    title: isRedacted ? 'New alerts' : title,
    body: isRedacted ? REDACTED_BODY : typeCounts.join(', '),
    target: null,
  };
}
