import {
  formatLastSync,
  formatPhoneTime,
  getBranchStatus,
  getExpiredHeartbeatTime,
} from './freshness';

/** A time without an offset is in the phone's time zone. */
const toInstant = (localTime) => new Date(localTime).toISOString();
const now = Date.parse('2027-01-08T15:00');

it.each([
  ['14:45', 60, 'ok'],
  ['14:44', 60, 'stale'],
  ['14:30', 600, 'ok'],
  ['14:29', 600, 'stale'],
  ['23:00', 60, 'stale'],
])('rates a sync at %s with an interval of %d s as %s at 15:00', (time, intervalSec, expected) => {
  const lastSyncAt = toInstant(`2027-01-08T${time}`);

  expect(getBranchStatus({ isRevoked: false, lastSyncAt }, intervalSec, now)).toBe(expected);
});

it.each([
  ['11:00', true],
  ['14:45', false],
])('reports whether a heartbeat at %s has timed out at a 15:00 sync: %s', (time, expected) => {
  const lastSyncAt = toInstant('2027-01-08T15:00');
  const lastPublishedAt = toInstant(`2027-01-08T${time}`);

  expect(getExpiredHeartbeatTime({ lastSyncAt, lastPublishedAt }) !== null).toBe(expected);
});

it.each([
  ['2027-01-08T13:38', '13:38'],
  ['2027-01-07T18:05', 'yesterday, 18:05'],
  ['2027-01-04T18:05', '4 Jan, 18:05'],
])('formats the phone time %s', (time, expected) => {
  expect(formatPhoneTime(toInstant(time), now)).toBe(expected);
});

it.each([
  ['2027-01-08T14:59:30', 'Synced just now'],
  ['2027-01-08T14:55', 'Synced 5 min ago'],
  ['2027-01-08T12:56', 'Synced 2 h ago'],
  ['2027-01-07T18:05', 'Synced yesterday'],
  ['2027-01-04T18:05', 'Synced 4 Jan'],
  ['2027-01-09T09:00', 'Sync time unknown'],
])('describes a sync at %s', (time, expected) => {
  expect(formatLastSync(toInstant(time), now)).toBe(expected);
});
