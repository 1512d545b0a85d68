import { useSyncExternalStore } from 'react';

import { getServerTime, subscribeToClock } from '@/utils/serverClock';

/** Derives a value from the server's time, and re-renders only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  select: (serverTime: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getServerTime()));
}
