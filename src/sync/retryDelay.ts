const FIRST_RETRY_DELAY_MS = 2000;

/** Returns the delay after `failureCount` failures in a row: 2 s, 4 s, 8 s, up to `maxDelayMs`. */
export function getRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
