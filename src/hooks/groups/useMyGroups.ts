import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMyGroups } from '@/api/generated/sdk.gen';
import type { Group } from '@/api/generated/types.gen';
import { fetchAllPages } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function useMyGroups(): UseQueryResult<Group[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.groups.mine,
    queryFn: ({ signal }) => fetchAllPages((query) => listMyGroups({ client, signal, query })),
  });
}
