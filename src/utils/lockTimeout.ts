export const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Allows for the time between two readings, and is too small to hit by setting a clock by hand. */
const CLOCK_AGREEMENT_TOLERANCE_MS = 100;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * The wall clock can be changed and the monotonic clock pauses while the phone sleeps, so either can
 * understate the time in the background. It is known to be short only when both agree.
 */
export function checkLockTimeout(
  start: ClockReading,
  end: ClockReading,
): 'elapsed' | 'notElapsed' | 'unknown' {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  if (Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS) return 'elapsed';
  const differenceMs = Math.abs(wallElapsedMs - monotonicElapsedMs);
  return differenceMs <= CLOCK_AGREEMENT_TOLERANCE_MS ? 'notElapsed' : 'unknown';
}
