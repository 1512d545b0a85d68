import type { ClockAdapter } from '@/platform/adapters';

export const clock: ClockAdapter = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
