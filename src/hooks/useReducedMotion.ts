import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system answers asynchronously, by when a new component's animation has already started. */
let lastKnownSetting = false;

/** Returns true while the system setting asks for less motion. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownSetting);

  useEffect(() => {
    function applySetting(isEnabled: boolean): void {
      lastKnownSetting = isEnabled;
      setIsReduced(isEnabled);
    }

    void AccessibilityInfo.isReduceMotionEnabled().then(applySetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', applySetting);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
