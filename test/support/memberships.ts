import { approveGroup, joinGroup } from '@/api/generated/sdk.gen';
import type { Group, Membership } from '@/api/generated/types.gen';

import type { DevServer } from './DevServer';
import { createOpenGroup } from './groups';
import type { Member } from './members';

type VerifiedGroupOptions = Omit<Parameters<typeof createOpenGroup>[1], 'members'> & {
  reviewer: Member;
};

/** Creates a public group that `reviewer` has approved, so that Discover lists it. */
export async function createVerifiedGroup(
  server: DevServer,
  { reviewer, ...options }: VerifiedGroupOptions,
): Promise<Group> {
  const { id } = await createOpenGroup(server, { ...options, visibility: 'public' });
  return (await approveGroup({ client: reviewer.client, path: { id } })).data;
}

/** Joins a public group, or asks to join a private one. */
export async function joinAs(member: Member, group: Group, shares = 1): Promise<Membership> {
  const body = { shares, termsVersion: group.termsVersion, joinCode: group.joinCode };
  return (await joinGroup({ client: member.client, path: { id: group.id }, body })).data;
}
