import type { UseMutationResult } from '@tanstack/react-query';

import { acceptTerms, changeShareCount, joinGroup, leaveGroup } from '@/api/generated/sdk.gen';
import type { Group, Membership } from '@/api/generated/types.gen';

import { useGroupMutation } from './useGroupMutation';

type MembershipMutation<Variables = void> = UseMutationResult<Membership, Error, Variables>;

/** The mutation's variable is the share count. */
export function useJoinGroup(
  { id, termsVersion }: Group,
  joinCode: string | undefined,
): MembershipMutation<number> {
  return useGroupMutation((client, shares: number) =>
    joinGroup({ client, path: { id }, body: { shares, termsVersion, joinCode } }),
  );
}

/** The mutation's variable is the share count. */
export function useChangeShareCount(
  { termsVersion }: Group,
  { id }: Membership,
): MembershipMutation<number> {
  return useGroupMutation((client, shares: number) =>
    changeShareCount({ client, path: { id }, body: { shares, termsVersion } }),
  );
}

export function useAcceptTerms({ termsVersion }: Group, { id }: Membership): MembershipMutation {
  return useGroupMutation((client) =>
    acceptTerms({ client, path: { id }, body: { termsVersion } }),
  );
}

/** Does not wait for the refetch, because a private group is not found once the user has left. */
export function useLeaveGroup({ id }: Membership): MembershipMutation {
  return useGroupMutation((client) => leaveGroup({ client, path: { id } }), {
    awaitsRefetch: false,
  });
}
