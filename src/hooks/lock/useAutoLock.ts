import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getHealth } from '@/api/generated/sdk.gen';
import { useApiClient } from '@/hooks/useApiClient';
import { useAdapters } from '@/platform/AdaptersContext';
import { lockApp } from '@/store/lockSlice';
import { useAppSelector } from '@/store/store';
import { type ClockReading, hasLockTimeoutElapsed, LOCK_TIMEOUT_MS } from '@/utils/lockTimeout';
import { getServerTime } from '@/utils/serverClock';

/**
 * While the lock is enabled, hides the app in the app switcher and locks it after the timeout in the
 * background. Returns true in the background, when the content must be covered for the return.
 */
export function useAutoLock(): boolean {
  const { appState, appSwitcher, clock } = useAdapters();
  const client = useApiClient();
  const dispatch = useDispatch();
  const isEnabled = useAppSelector((state) => state.lock.isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void appSwitcher.setContentHidden(true);
    return () => void appSwitcher.setContentHidden(false);
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let backgroundStart: (ClockReading & { serverTime: number }) | null = null;

    function readClocks(): ClockReading {
      return { wallTime: clock.getWallTime(), monotonicTime: clock.getMonotonicTime() };
    }

    // After deep sleep, only the server can expose a wall clock that was moved back precisely.
    async function lockIfServerTimeElapsed(startServerTime: number): Promise<void> {
      await getHealth({ client, throwOnError: false });
      if (getServerTime() - startServerTime >= LOCK_TIMEOUT_MS) dispatch(lockApp());
    }

    const unsubscribe = appState.subscribe((status) => {
      if (status === 'background') {
        backgroundStart ??= { ...readClocks(), serverTime: getServerTime() };
        setIsInBackground(true);
      } else if (status === 'active' && backgroundStart) {
        if (hasLockTimeoutElapsed(backgroundStart, readClocks())) {
          dispatch(lockApp());
        } else {
          void lockIfServerTimeElapsed(backgroundStart.serverTime);
        }
        backgroundStart = null;
        setIsInBackground(false);
      }
    });
    return () => {
      unsubscribe();
      setIsInBackground(false);
    };
  }, [appState, client, clock, dispatch, isEnabled]);

  return isInBackground;
}
