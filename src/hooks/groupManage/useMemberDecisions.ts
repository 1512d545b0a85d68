import type { UseMutationResult } from '@tanstack/react-query';

import { approveRequest, declineRequest, removeMember } from '@/api/generated/sdk.gen';
import type { Membership } from '@/api/generated/types.gen';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';

export type RequestDecision = 'approve' | 'decline';

/** An approval holds only for the share count of `request`, which the organizer has seen. */
export function useDecideRequest(
  request: Membership,
): UseMutationResult<Membership, Error, RequestDecision> {
  const path = { id: request.id };
  const query = { shares: request.requestedShares ?? request.shares };
  return useGroupMutation((client, decision: RequestDecision) =>
    decision === 'approve'
      ? approveRequest({ client, path, query })
      : declineRequest({ client, path }),
  );
}

export function useRemoveMember(id: string): UseMutationResult<Membership, Error, void> {
  return useGroupMutation((client) => removeMember({ client, path: { id } }));
}
