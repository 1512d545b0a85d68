const TICK_INTERVAL_MS = 250;

let offsetMs = 0;
let lastServerTime = 0;
let tickTimer: ReturnType<typeof setInterval> | undefined;
const listeners = new Set<() => void>();

/** Records how far the phone's clock is from `serverTime`, taken from a response just received. */
export function recordServerTime(serverTime: string): void {
  lastServerTime = Date.parse(serverTime);
  offsetMs = lastServerTime - Date.now();
}

/** Returns the last recorded time, in which the phone's clock has no part, or 0 if there is none. */
export function getLastServerTime(): number {
  return lastServerTime;
}

/** Converts a time read from the phone's clock to the server's clock. */
export function toServerTime(deviceTime: number): number {
  return deviceTime + offsetMs;
}

/** Returns the server's current time in milliseconds since the epoch. */
export function getServerTime(): number {
  return toServerTime(Date.now());
}

/** Calls `listener` several times a second, from one shared timer. Returns the unsubscriber. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  tickTimer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(tickTimer);
      tickTimer = undefined;
    }
  };
}
