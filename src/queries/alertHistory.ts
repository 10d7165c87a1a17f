import moment from 'moment-timezone';

import type { BranchCache } from '@/cache/branchCache';
import { deriveFromCollection, readCollection } from '@/cache/reading';
import { matchesAlertFilter } from '@/domain/alertFilter';
import { getLoggedIds, type AlertLog } from '@/domain/alertLog';
import { formatRelativeDate } from '@/domain/dateFormat';
import type { Settings } from '@/domain/settings';
import { startTimeSlice } from '@/lib/timeSlice';
import type { Pairing } from '@/pairing/pairingStorage';
import { getEffectiveThreshold } from '@contract/alertRules';
import type { BranchProfile } from '@contract/branch';
import { addDays, getBusinessDate } from '@contract/businessDate';
import type { AlertEvent } from '@contract/documents';
import type { Instant, IsoDate } from '@contract/fields';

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

function compareNewestFirst(left: AlertEvent, right: AlertEvent): number {
  return Number(left.createdAt < right.createdAt) - Number(left.createdAt > right.createdAt);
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
async function loadEntries(source: AlertSource, toggles: Settings['alerts']) {
  const { profile, largeSaleThreshold } = source.pairing;
  const threshold = getEffectiveThreshold(largeSaleThreshold, profile.largeSaleThreshold);
  const alerts = await loadAlerts(source.cache);
  const loggedIds = getLoggedIds(source.alertLog);
  const unreadIds = new Set(getUnreadIds(source));
  return alerts
    .filter((alert) => loggedIds.has(alert.id) || matchesAlertFilter(alert, { toggles, threshold }))
    .map((alert): AlertEntry => ({ alert, profile, isUnread: unreadIds.has(alert.id) }));
}

function getDayStart(date: IsoDate, { timeZone, dayStartHour }: BranchProfile): Instant {
  return moment.tz(`${date} ${dayStartHour}`, 'YYYY-MM-DD H', timeZone).toISOString();
}

/** Today and yesterday precede every dated group, because their dates differ between time zones. */
function getSortKey(date: IsoDate, today: IsoDate): number {
  const recentIndex = [today, addDays(today, -1)].indexOf(date);
  return recentIndex >= 0 ? Number.MIN_SAFE_INTEGER + recentIndex : -Date.parse(date);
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
    const { profile } = source.pairing;
    const today = getBusinessDate(now, profile);
    let day: AlertDay | undefined;
    let dayStart = '';
    for (const entry of await loadEntries(source, toggles)) {
      // The entries are sorted, so the slow time zone conversion runs once for each day.
      if (!day || entry.alert.createdAt < dayStart) {
        const date = getBusinessDate(entry.alert.createdAt, profile);
        const label = formatRelativeDate(date, today);
        day = daysByLabel.get(label) ?? { label, sortKey: getSortKey(date, today), entries: [] };
        daysByLabel.set(label, day);
        dayStart = getDayStart(date, profile);
        await slice.yieldIfElapsed();
      }
      day.entries.push(entry);
    }
  }
  const days = [...daysByLabel.values()].sort((left, right) => left.sortKey - right.sortKey);
  for (const { entries } of days) {
    entries.sort((left, right) => compareNewestFirst(left.alert, right.alert));
  }
  return days;
}
