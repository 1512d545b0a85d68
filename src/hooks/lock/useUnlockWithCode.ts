import { useDispatch } from 'react-redux';

import { getSessionId } from '@/api/accessToken';
import { revokeSession } from '@/api/generated/sdk.gen';
import { useVerifyCode } from '@/hooks/auth/useVerifyCode';
import { useApiClient } from '@/hooks/useApiClient';
import { useAdapters } from '@/platform/AdaptersContext';
import { unlockApp } from '@/store/lockSlice';

import { useSetLockEnabled } from './useSetLockEnabled';

/** Returns a function that unlocks with a one-time code, and turns the lock off if nothing is enrolled. */
export function useUnlockWithCode(): (phone: string, code: string) => Promise<void> {
  const { biometrics } = useAdapters();
  const client = useApiClient();
  const dispatch = useDispatch();
  const verifyCode = useVerifyCode();
  const setLockEnabled = useSetLockEnabled();

  return async (phone, code) => {
    const { accessToken } = await verifyCode(phone, code);
    // Verifying opens a second session. The first keeps its socket and push token, so it stays.
    await revokeSession({ client, path: { id: getSessionId(accessToken) }, throwOnError: false });
    if (!(await biometrics.isEnrolled())) await setLockEnabled(false);
    dispatch(unlockApp());
  };
}
