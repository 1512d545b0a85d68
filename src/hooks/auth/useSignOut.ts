import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getSessionId } from '@/api/accessToken';
import { revokeSession } from '@/api/generated/sdk.gen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

/** Revokes this session if the server can be reached, and erases it from the device in any case. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { client, sessionManager, tokens } = useServices();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async () => {
      if (isOnline) {
        await revokeSession({ client, path: { id: getSessionId(await tokens.getAccessToken()) } });
      }
    },
    onSettled: () => sessionManager.signOut({ hasExpired: false }),
  });
}
