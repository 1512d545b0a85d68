import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from './useIsCovered';

/**
 * Has screen readers speak `message` when it appears or changes, or else once its screen is
 * uncovered. `aria-live` does not replace it: iOS has no live regions, and `Text` ignores the prop.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [isCovered, message]);
}
