import { useAppSelector } from '@/store/store';

import { useCurrentUser } from './useCurrentUser';

export type SessionStatus = 'restoring' | 'signedOut' | 'profileSetup' | 'signedIn';

export function useSessionStatus(): SessionStatus {
  const status = useAppSelector((state) => state.session.status);
  const { data: user } = useCurrentUser({ isCacheOnly: true });
  return status === 'signedIn' && user?.displayName === '' ? 'profileSetup' : status;
}
