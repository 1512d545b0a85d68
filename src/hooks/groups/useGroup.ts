import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getGroup } from '@/api/generated/sdk.gen';
import type { Group, GroupDetail } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { getServerTime } from '@/utils/serverClock';

/**
 * `joinCode` admits a user who is invited to a private group and not yet in it. Until the first
 * response, one of the user's own groups comes from their cached list, with an empty `schedule`.
 */
export function useGroup(groupId: string, joinCode?: string): UseQueryResult<GroupDetail> {
  const client = useApiClient();
  const myGroups = useQueryClient().getQueryState<Group[]>(queryKeys.groups.mine);
  return useQuery({
    queryKey: queryKeys.groups.detail(groupId),
    queryFn: async ({ signal }) =>
      (await getGroup({ client, signal, path: { id: groupId }, query: { joinCode } })).data,
    initialData: () => {
      const group = myGroups?.data?.find(({ id }) => id === groupId);
      return (
        group && { ...group, schedule: [], serverTime: new Date(getServerTime()).toISOString() }
      );
    },
    initialDataUpdatedAt: myGroups?.dataUpdatedAt,
  });
}
