import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import { listMyGroups } from '@/api/generated/sdk.gen';
import type { Group } from '@/api/generated/types.gen';
import { fetchAllPages } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function createMyGroupsQueryOptions(client: Client): UseQueryOptions<Group[]> {
  return {
    queryKey: queryKeys.groups.mine,
    queryFn: ({ signal }) => fetchAllPages((query) => listMyGroups({ client, signal, query })),
  };
}

export function useMyGroups(): UseQueryResult<Group[]> {
  return useQuery(createMyGroupsQueryOptions(useApiClient()));
}
