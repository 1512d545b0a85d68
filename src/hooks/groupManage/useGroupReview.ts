import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { approveGroup, listGroupsInReview, rejectGroup } from '@/api/generated/sdk.gen';
import type { GroupInReview } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';
import { useApiClient } from '@/hooks/useApiClient';

import type { GroupMutation } from './useGroupActions';

export function useGroupsInReview(): UseInfiniteQueryResult<GroupInReview[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: queryKeys.review.groups,
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await listGroupsInReview({ client, signal, query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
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
