import { useCallback, useState } from 'react';

import { useReducedMotion } from '@/hooks/useReducedMotion';

export type DrawPhase = 'waiting' | 'spinning' | 'revealed';

export interface DrawPhaseState {
  phase: DrawPhase;
  /** True if the member saw the result arrive or replayed it, rather than opening a past round. */
  isWatched: boolean;
  finishSpin(): void;
  /** Absent when there is no animation, as while motion is reduced. */
  replaySpin?: () => void;
}

/** `hasWinner` is false for a result that names no share of the group, which cannot be animated. */
export function useDrawPhase(isDrawn: boolean, hasWinner: boolean): DrawPhaseState {
  const canSpin = !useReducedMotion() && hasWinner;
  const [isWatched, setIsWatched] = useState(!isDrawn);
  const [isSpinPending, setIsSpinPending] = useState(!isDrawn);
  const finishSpin = useCallback(() => setIsSpinPending(false), []);

  function replaySpin(): void {
    setIsWatched(true);
    setIsSpinPending(true);
  }

  const drawnPhase = isSpinPending && canSpin ? 'spinning' : 'revealed';
  return {
    phase: isDrawn ? drawnPhase : 'waiting',
    isWatched,
    finishSpin,
    replaySpin: canSpin ? replaySpin : undefined,
  };
}
