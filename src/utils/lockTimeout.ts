export const LOCK_TIMEOUT_MS = 5 * 60_000;

/** Allows for network time corrections, which move the wall clock by a few seconds at most. */
const CLOCK_CORRECTION_TOLERANCE_MS = 5_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * The wall clock can be changed and the monotonic clock pauses in deep sleep, so either may report
 * the timeout. A wall clock that fell behind the monotonic one was moved back, which also counts.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_CORRECTION_TOLERANCE_MS
  );
}
