import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { approveGroup, listGroupsInReview, rejectGroup } from '@/api/generated/sdk.gen';
import type { GroupInReview } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';
import { useInfiniteList } from '@/hooks/useInfiniteList';

import type { GroupMutation } from './useGroupActions';

export function useGroupsInReview(): UseInfiniteQueryResult<GroupInReview[]> {
  return useInfiniteList(queryKeys.review.groups, (request) => listGroupsInReview(request));
}

export type ReviewDecision = { kind: 'approved' } | { kind: 'rejected'; reason: string };

/** Refetches the queue after a refusal too, since another reviewer may have decided first. */
export function useReviewGroup(id: string): GroupMutation<ReviewDecision> {
  const queryClient = useQueryClient();
  return useGroupMutation((client, decision: ReviewDecision) => {
    const request =
      decision.kind === 'approved'
        ? approveGroup({ client, path: { id } })
        : rejectGroup({ client, path: { id }, body: { reason: decision.reason } });
    return request.finally(
      () => void queryClient.invalidateQueries({ queryKey: queryKeys.review.all }),
    );
  });
}
