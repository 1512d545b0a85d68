import { approveRequest, createGroup, joinGroup, startGroup } from '@/api/generated/sdk.gen';
import type { Group, NewGroup } from '@/api/generated/types.gen';
import { addDays, toCalendarDate } from '@/utils/dates';

import type { DevServer } from './DevServer';
import { createMember, type Member } from './members';

interface GroupOptions extends Partial<NewGroup> {
  organizer: Member;
  /** Each takes one share. */
  members?: Member[];
}

/** Creates a private weekly group of 500-birr shares whose first round is due tomorrow. */
export async function createOpenGroup(
  server: DevServer,
  { organizer, members = [], ...terms }: GroupOptions,
): Promise<Group> {
  const { data: group } = await createGroup({
    client: organizer.client,
    body: {
      name: 'Merkato Traders',
      cycle: 'weekly',
      shareAmount: 50_000,
      totalShares: 10,
      maxSharesPerMember: terms.organizerShareCount ?? 1,
      organizerShareCount: 1,
      visibility: 'private',
      startDate: addDays(toCalendarDate((await server.getTime()).getTime()), 1),
      drawTime: '18:00',
      ...terms,
    },
  });
  for (const member of members) {
    const { data: membership } = await joinGroup({
      client: member.client,
      path: { id: group.id },
      body: { shares: 1, termsVersion: group.termsVersion, joinCode: group.joinCode },
    });
    await approveRequest({ client: organizer.client, path: { id: membership.id } });
  }
  return group;
}

/** Creates and starts a group that the organizer and `members`, or one new member, fill. */
export async function createStartedGroup(server: DevServer, options: GroupOptions): Promise<Group> {
  const members = options.members ?? [await createMember(server, 'Dawit Alemu')];
  const totalShares = members.length + (options.organizerShareCount ?? 1);
  const { id } = await createOpenGroup(server, { ...options, members, totalShares });
  return (await startGroup({ client: options.organizer.client, path: { id } })).data;
}
