import { getRound, listRounds } from '@/api/generated/sdk.gen';
import type { RoundDetail, Share } from '@/api/generated/types.gen';

import type { DevServer } from './DevServer';
import type { Member } from './members';

export async function fetchRound(
  member: Member,
  groupId: string,
  number: number,
): Promise<RoundDetail> {
  const { client } = member;
  const { data } = await listRounds({ client, path: { id: groupId }, query: { limit: 100 } });
  const id = data.items.find((round) => round.number === number)?.id ?? '';
  return (await getRound({ client, path: { id } })).data;
}

/** Returns the winning share of a drawn round, and which of `members` holds it and which do not. */
export async function fetchOutcome(
  members: [Member, ...Member[]],
  { groupId, number }: RoundDetail,
): Promise<{ round: RoundDetail; share: Share; winner: Member; otherMember: Member }> {
  const round = await fetchRound(members[0], groupId, number);
  const share = round.shares.find(({ id }) => id === round.winnerShareId);
  const winner = members.find(({ id }) => id === share?.userId);
  const otherMember = members.find((member) => member !== winner);
  if (!share || !winner || !otherMember) {
    throw new Error(`Round ${number} is not drawn, or members lacks its winner or another member`);
  }
  return { round, share, winner, otherMember };
}

export function setClockBeforeDraw(
  server: DevServer,
  round: RoundDetail,
  secondCount: number,
): Promise<void> {
  return server.setClock(new Date(Date.parse(round.drawAt) - secondCount * 1000));
}
