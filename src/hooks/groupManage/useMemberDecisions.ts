import type { UseMutationResult } from '@tanstack/react-query';

import { approveRequest, declineRequest, removeMember } from '@/api/generated/sdk.gen';
import type { Membership } from '@/api/generated/types.gen';
import { useGroupMutation } from '@/hooks/groups/useGroupMutation';

const REQUEST_DECISIONS = { approve: approveRequest, decline: declineRequest };

export type RequestDecision = keyof typeof REQUEST_DECISIONS;

export function useDecideRequest(
  id: string,
): UseMutationResult<Membership, Error, RequestDecision> {
  return useGroupMutation((client, decision: RequestDecision) =>
    REQUEST_DECISIONS[decision]({ client, path: { id } }),
  );
}

export function useRemoveMember(id: string): UseMutationResult<Membership, Error, void> {
  return useGroupMutation((client) => removeMember({ client, path: { id } }));
}
