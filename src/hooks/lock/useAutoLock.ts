import { useEffect, useState } from 'react';

import { isServerTimeBefore } from '@/api/isServerTimeBefore';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import { lockApp } from '@/store/lockSlice';
import { useAppSelector } from '@/store/store';
import { checkLockTimeout, type ClockReading, LOCK_TIMEOUT_MS } from '@/utils/lockTimeout';
import { getLastServerTime } from '@/utils/serverClock';

interface AutoLock {
  /** True in the app switcher and in the background, where the content must be covered. */
  isInactive: boolean;
  /** True after a return, until the server's clock has decided whether to lock. */
  isVerifying: boolean;
}

interface BackgroundStart extends ClockReading {
  /** Received before the start, so it can only overstate the time in the background. */
  lastServerTime: number;
}

/**
 * While the lock is enabled, hides the app in the app switcher, and locks it on each return unless
 * the time in the background is known to be under the timeout.
 */
export function useAutoLock(): AutoLock {
  const { appState, appSwitcher, clock } = useAdapters();
  const { client, store } = useServices();
  const isEnabled = useAppSelector((state) => state.lock.isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  // A second return can come before the first one's answer.
  const [verificationCount, setVerificationCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void appSwitcher.setContentHidden(true);
    return () => void appSwitcher.setContentHidden(false);
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let backgroundStart: BackgroundStart | null = null;

    function readClocks(): ClockReading {
      return { wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime() };
    }

    async function lockUnlessServerTimeBefore(deadline: number): Promise<void> {
      setVerificationCount((count) => count + 1);
      if (!(await isServerTimeBefore(client, deadline))) store.dispatch(lockApp());
      setVerificationCount((count) => count - 1);
    }

    function handleReturn(start: BackgroundStart): void {
      // A late answer would otherwise lock the app again just after the member unlocks it.
      if (store.getState().lock.isLocked) return;
      const timeout = checkLockTimeout(start, readClocks());
      if (timeout === 'elapsed') {
        store.dispatch(lockApp());
      } else if (timeout === 'unknown') {
        void lockUnlessServerTimeBefore(start.lastServerTime + LOCK_TIMEOUT_MS);
      }
    }

    const unsubscribe = appState.subscribe((status) => {
      if (status === 'background') {
        backgroundStart ??= { ...readClocks(), lastServerTime: getLastServerTime() };
      } else if (status === 'active' && backgroundStart) {
        handleReturn(backgroundStart);
        backgroundStart = null;
      }
      setIsInactive(status !== 'active');
    });
    return () => {
      unsubscribe();
      setIsInactive(false);
    };
  }, [appState, client, clock, isEnabled, store]);

  return { isInactive, isVerifying: verificationCount > 0 };
}
