import { useState } from 'react';

import type { Group } from '@/api/generated/types.gen';
import { useHasFirstDrawPassed } from '@/hooks/groups/useHasFirstDrawPassed';
import { addDays, getToday } from '@/utils/dates';

import type { FirstDraw } from './useGroupActions';

/** A new first draw, initially tomorrow's. It is undefined while the planned one is still ahead. */
export function useReplacementFirstDraw(
  group: Group,
): [FirstDraw | undefined, (firstDraw: FirstDraw) => void] {
  const hasPassed = useHasFirstDrawPassed(group);
  const [chosenDraw, setChosenDraw] = useState<FirstDraw>();
  const firstDraw = chosenDraw ?? { startDate: addDays(getToday(), 1), drawTime: group.drawTime };
  return [hasPassed ? firstDraw : undefined, setChosenDraw];
}
