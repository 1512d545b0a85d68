import { act, renderHook } from '@testing-library/react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { useDrawPhase, type DrawPhaseState } from './useDrawPhase';

jest.mock('@/hooks/useReducedMotion');

function renderPhase(
  isInitiallyDrawn: boolean,
  isMotionReduced = false,
): ReturnType<typeof renderHook<DrawPhaseState, boolean>> {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook((isDrawn) => useDrawPhase(isDrawn, isDrawn), {
    initialProps: isInitiallyDrawn,
  });
}

it('spins when the result arrives, and reveals it when the spin ends', () => {
  const { result, rerender } = renderPhase(false);

  rerender(true);
  expect(result.current.phase).toBe('spinning');

  act(() => result.current.finishSpin());
  expect(result.current.phase).toBe('revealed');
});

it('reveals the result at once while motion is reduced', () => {
  const { result, rerender } = renderPhase(false, true);

  rerender(true);

  expect(result.current).toMatchObject({ phase: 'revealed', replaySpin: undefined });
});

it('reveals a past round without a spin', () => {
  expect(renderPhase(true).result.current).toMatchObject({ phase: 'revealed', isWatched: false });
});

it('spins again on replay', () => {
  const { result } = renderPhase(true);

  act(() => result.current.replaySpin?.());

  expect(result.current.phase).toBe('spinning');
});
