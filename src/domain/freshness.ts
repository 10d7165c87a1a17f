import moment from 'moment';

import type { Instant } from '@contract/fields';

const MINUTE_MS = 60_000;
const MIN_STALE_AGE_MS = 15 * MINUTE_MS;
const HEARTBEAT_TIMEOUT_MS = 15 * MINUTE_MS;

export type BranchStatus = 'ok' | 'stale' | 'revoked';

/** Returns Infinity for a `time` in the future, which a wrong clock recorded and whose age is unknown. */
function getAgeMs(time: Instant, now: number): number {
  const ageMs = now - Date.parse(time);
  return ageMs < -MINUTE_MS ? Infinity : ageMs;
}

/** A branch that has never finished a sync is `stale`. */
export function getBranchStatus(
  { isRevoked, lastSyncAt }: { isRevoked: boolean; lastSyncAt: Instant | null },
  intervalSec: number,
  now: number,
): BranchStatus {
  if (isRevoked) return 'revoked';
  const maxAgeMs = Math.max(3 * intervalSec * 1000, MIN_STALE_AGE_MS);
  return lastSyncAt !== null && getAgeMs(lastSyncAt, now) <= maxAgeMs ? 'ok' : 'stale';
}

/** Returns `lastPublishedAt` when the desktop's heartbeat had timed out at the last sync. */
export function getExpiredHeartbeatTime({
  lastSyncAt,
  lastPublishedAt,
}: {
  lastSyncAt: Instant | null;
  lastPublishedAt: Instant | null;
}): Instant | null {
  if (lastSyncAt === null || lastPublishedAt === null) return null;
  const heartbeatAgeMs = Date.parse(lastSyncAt) - Date.parse(lastPublishedAt);
  return heartbeatAgeMs > HEARTBEAT_TIMEOUT_MS ? lastPublishedAt : null;
}

function countElapsedDays(time: Instant, now: number): number {
  return moment(now).startOf('day').diff(moment(time).startOf('day'), 'days');
}

/** Formats `time` in the phone's time zone: "18:05", "yesterday, 18:05" or "4 Jan, 18:05". */
export function formatPhoneTime(time: Instant, now: number): string {
  const dayCount = countElapsedDays(time, now);
  if (dayCount === 0) return moment(time).format('HH:mm');
  return moment(time).format(dayCount === 1 ? '[yesterday], HH:mm' : 'D MMM, HH:mm');
}

export function formatLastSync(lastSyncAt: Instant | null, now: number): string {
  if (lastSyncAt === null) return 'Not synced yet';
  const minuteCount = Math.floor(getAgeMs(lastSyncAt, now) / MINUTE_MS);
  if (minuteCount === Infinity) return 'Sync time unknown';
  if (minuteCount < 1) return 'Synced just now';
  if (minuteCount < 60) return `Synced ${minuteCount} min ago`;
  const dayCount = countElapsedDays(lastSyncAt, now);
  if (dayCount === 0) return `Synced ${Math.floor(minuteCount / 60)} h ago`;
  return dayCount === 1 ? 'Synced yesterday' : `Synced ${moment(lastSyncAt).format('D MMM')}`;
}
