import type { Group } from '@/api/generated/types.gen';
import { useServerClock } from '@/hooks/useServerClock';

export function useHasFirstDrawPassed({ firstDrawAt }: Group): boolean {
  return useServerClock((now) => now >= Date.parse(firstDrawAt));
}
