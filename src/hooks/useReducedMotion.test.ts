import { renderHook, renderHookAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

it('knows the setting in the first render of a later component', async () => {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValueOnce(true)
    .mockReturnValueOnce(new Promise(() => {}));
  await renderHookAsync(useReducedMotion);

  expect(renderHook(useReducedMotion).result.current).toBe(true);
});
