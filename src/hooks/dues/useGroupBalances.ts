import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import { getDueSummary } from '@/api/generated/sdk.gen';
import type { GroupBalance } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function createGroupBalancesQueryOptions(client: Client): UseQueryOptions<GroupBalance[]> {
  return {
    queryKey: queryKeys.dueSummary,
    queryFn: async ({ signal }) => (await getDueSummary({ client, signal })).data.groups,
  };
}

/** What the member owes each group in which they have an open due. */
export function useGroupBalances(): UseQueryResult<GroupBalance[]> {
  return useQuery(createGroupBalancesQueryOptions(useApiClient()));
}
