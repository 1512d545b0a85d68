import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProfile } from '@/api/generated/sdk.gen';
import type { User } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

import { useUserId } from './useUserId';

/** Many components read the user, and each would otherwise refetch it when it mounts. */
const STALE_TIME_MS = 60_000;

/** With `isCacheOnly`, it follows the cached user and sends no request. */
export function useCurrentUser({ isCacheOnly = false } = {}): UseQueryResult<User> {
  const client = useApiClient();
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: async ({ signal }) => (await getProfile({ client, signal })).data,
    enabled: userId !== null && !isCacheOnly,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: 'always',
  });
}
