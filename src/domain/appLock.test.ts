import { hasLockTimeoutElapsed } from './appLock';

it.each([
  ['59 seconds', 59_000, 59_000, false],
  ['one minute', 60_000, 60_000, true],
  ['an hour of sleep', 3_600_000, 5000, true],
  ['a network time correction', 9500, 10_000, false],
  ['a clock set before the start', -3_600_000, 5000, true],
  ['a clock set back to just after the start', 10_000, 600_000, true],
])('decides whether to lock after %s', (_, wallMs, monotonicMs, expected) => {
  expect(hasLockTimeoutElapsed({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(
    expected,
  );
});
