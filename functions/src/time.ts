import type { Instant } from '@contract/fields';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}
