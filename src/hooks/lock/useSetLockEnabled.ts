import { useDispatch } from 'react-redux';

import { useUpdateProfile } from '@/hooks/auth/useUpdateProfile';
import { useAdapters } from '@/platform/AdaptersContext';
import { LOCK_ENABLED_KEY } from '@/platform/storageKeys';
import { setLockEnabled } from '@/store/lockSlice';

/** Returns a function that turns the lock on or off for this device, offline too. */
export function useSetLockEnabled(): (isEnabled: boolean) => Promise<void> {
  const { storage } = useAdapters();
  const dispatch = useDispatch();
  const { mutate: updateProfile } = useUpdateProfile();
  return async (isEnabled) => {
    await storage.setItem(LOCK_ENABLED_KEY, String(isEnabled));
    dispatch(setLockEnabled(isEnabled));
    // The account only records the latest choice, so a failure changes nothing here.
    updateProfile({ biometricEnabled: isEnabled });
  };
}
