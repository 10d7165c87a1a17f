import type { BranchCache } from '@/cache/branchCache';
import { deriveFromCollection, readCollection } from '@/cache/reading';
import { matchesAlertFilter } from '@/domain/alertFilter';
import { getLoggedIds, type AlertLog } from '@/domain/alertLog';
import { compareStrings } from '@/domain/compareStrings';
import { formatRelativeDate } from '@/domain/dateFormat';
import type { Settings } from '@/domain/settings';
import { startTimeSlice } from '@/lib/timeSlice';
import type { Pairing } from '@/pairing/pairingStorage';
import { getEffectiveThreshold } from '@contract/alertRules';
import type { BranchProfile } from '@contract/branch';
import { addDays, getBusinessDate, getHourStart } from '@contract/businessDate';
import type { AlertEvent } from '@contract/documents';
import type { IsoDate } from '@contract/fields';

interface AlertSource {
  pairing: Pairing;
  cache: BranchCache;
  alertLog: AlertLog;
}

export interface AlertEntry {
  alert: AlertEvent;
  profile: BranchProfile;
  isUnread: boolean;
}

export interface AlertDay {
  label: string;
  /** Ascends from the newest day to the oldest. */
  sortKey: number;
  entries: AlertEntry[];
}

/** All alerts of one branch on one day, newest first. */
type BranchDay = Omit<AlertDay, 'entries'> & { alerts: AlertEvent[] };

/** The latest grouping of each alert list, so that marking an alert as read does not repeat it. */
const latestGroupings = new WeakMap<
  readonly AlertEvent[],
  { profile: BranchProfile; today: IsoDate; days: BranchDay[] }
>();

function compareNewestFirst(left: AlertEvent, right: AlertEvent): number {
  return compareStrings(right.createdAt, left.createdAt);
}

/** Resolves with every cached alert of a branch, newest first. */
export const loadAlerts = deriveFromCollection<readonly AlertEvent[]>('alerts', async (cache) =>
  (await readCollection(cache, 'alerts')).sort(compareNewestFirst),
);

/** Reads no file. After the cache is cleared, nothing is unread until the list can show it again. */
export function getUnreadIds({ cache, alertLog }: AlertSource): string[] {
  return cache.getCollection('alerts').isComplete ? alertLog.unreadIds : [];
}

/** An announced alert stays listed when a toggle or the threshold changes afterwards. */
function createEntrySelector(source: AlertSource, toggles: Settings['alerts']) {
  const { profile, largeSaleThreshold } = source.pairing;
  const threshold = getEffectiveThreshold(largeSaleThreshold, profile.largeSaleThreshold);
  const filter = { toggles, threshold };
  const loggedIds = getLoggedIds(source.alertLog);
  const unreadIds = new Set(getUnreadIds(source));
  return (alerts: AlertEvent[]) =>
    alerts
      .filter((alert) => matchesAlertFilter(alert, filter) || loggedIds.has(alert.id))
      .map((alert): AlertEntry => ({ alert, profile, isUnread: unreadIds.has(alert.id) }));
}

/** Today and yesterday precede every dated group, because their dates differ between time zones. */
function getSortKey(date: IsoDate, today: IsoDate): number {
  const recentIndex = [today, addDays(today, -1)].indexOf(date);
  return recentIndex >= 0 ? Number.MIN_SAFE_INTEGER + recentIndex : -Date.parse(date);
}

async function loadBranchDays({ cache, pairing: { profile } }: AlertSource, now: number) {
  const slice = startTimeSlice();
  const alerts = await loadAlerts(cache);
  const today = getBusinessDate(now, profile);
  const latest = latestGroupings.get(alerts);
  if (latest?.profile === profile && latest.today === today) return latest.days;

  const days: BranchDay[] = [];
  let day: BranchDay | undefined;
  let dayStart = '';
  for (const alert of alerts) {
    // The alerts are sorted, so the slow time zone conversion runs once for each day.
    if (!day || alert.createdAt < dayStart) {
      await slice.yieldIfElapsed();
      const date = getBusinessDate(alert.createdAt, profile);
      day = {
        label: formatRelativeDate(date, today),
        sortKey: getSortKey(date, today),
        alerts: [],
      };
      days.push(day);
      dayStart = getHourStart(date, 0, profile);
    }
    day.alerts.push(alert);
  }
  latestGroupings.set(alerts, { profile, today, days });
  return days;
}

/** Groups the alerts of all `sources`, newest first. "Today" holds each branch's own current day. */
export async function loadAlertDays(
  sources: AlertSource[],
  toggles: Settings['alerts'],
  now: number,
): Promise<AlertDay[]> {
  const slice = startTimeSlice();
  const daysByLabel = new Map<string, AlertDay>();
  for (const source of sources) {
    const selectEntries = createEntrySelector(source, toggles);
    for (const { label, sortKey, alerts } of await loadBranchDays(source, now)) {
      await slice.yieldIfElapsed();
      const entries = selectEntries(alerts);
      const day = daysByLabel.get(label);
      if (day) {
        day.entries = day.entries
          .concat(entries)
          .sort((left, right) => compareNewestFirst(left.alert, right.alert));
      } else if (entries.length > 0) {
        daysByLabel.set(label, { label, sortKey, entries });
      }
    }
  }
  return [...daysByLabel.values()].sort((left, right) => left.sortKey - right.sortKey);
}
