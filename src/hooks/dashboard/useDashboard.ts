import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDashboard } from '@/api/generated/sdk.gen';
import type { Dashboard } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function useDashboard(): UseQueryResult<Dashboard> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.dashboard,
    queryFn: async ({ signal }) => (await getDashboard({ client, signal })).data,
  });
}
