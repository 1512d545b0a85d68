import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getGroupByJoinCode } from '@/api/generated/sdk.gen';
import type { GroupDetail } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { JOIN_CODE_LENGTH } from '@/utils/joinCode';

/** Looks up `code` once it is complete. */
export function useGroupByJoinCode(code: string): UseQueryResult<GroupDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.groups.byJoinCode(code),
    queryFn: async ({ signal }) =>
      (await getGroupByJoinCode({ client, signal, path: { code } })).data,
    enabled: code.length === JOIN_CODE_LENGTH,
  });
}
