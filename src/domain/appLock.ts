const LOCK_TIMEOUT_MS = 60_000;
/** Allows for the small corrections of network time. */
const CLOCK_TOLERANCE_MS = 2000;

/** The user can set the wall clock, and the monotonic clock stops while the phone sleeps. */
interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Also returns true when the wall clock was set back, which makes the elapsed time unknown. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}
