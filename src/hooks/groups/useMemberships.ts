import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers } from '@/api/generated/sdk.gen';
import type { Member } from '@/api/generated/types.gen';
import { fetchAllPages } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

/** A group's members in join order. For the organizer, the pending requests follow. */
export function useMemberships(groupId: string): UseQueryResult<Member[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.groups.memberships(groupId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listMembers({ client, signal, path: { id: groupId }, query })),
  });
}
