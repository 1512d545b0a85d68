import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getGroup } from '@/api/generated/sdk.gen';
import type { GroupDetail } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

/** `joinCode` admits a user who is invited to a private group and not yet in it. */
export function useGroup(groupId: string, joinCode?: string): UseQueryResult<GroupDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.groups.detail(groupId),
    queryFn: async ({ signal }) =>
      (await getGroup({ client, signal, path: { id: groupId }, query: { joinCode } })).data,
  });
}
