import type { GroupDetail, Member } from '@/api/generated/types.gen';
import type { QueryState } from '@/components/ui';
import { useGroup } from '@/hooks/groups/useGroup';
import { useMemberships } from '@/hooks/groups/useMemberships';

import { useGroupPolling } from './useGroupPolling';

/** A group and its members as one query, which has data once both have. */
export function useGroupWithMembers(
  groupId: string,
): QueryState<{ group: GroupDetail; members: Member[] }> {
  const groupQuery = useGroup(groupId);
  const membersQuery = useMemberships(groupId);
  useGroupPolling(groupId);

  const [group, members] = [groupQuery.data, membersQuery.data];
  return {
    data: group && members && { group, members },
    dataUpdatedAt: membersQuery.dataUpdatedAt,
    error: groupQuery.error ?? membersQuery.error,
    refetch: () => Promise.all([groupQuery.refetch(), membersQuery.refetch()]),
  };
}
