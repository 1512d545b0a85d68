import { claimPayout, confirmPayout, listPayouts, listRounds } from '@/api/generated/sdk.gen';
import type { NewGroup, Payout } from '@/api/generated/types.gen';

import type { DevServer } from './DevServer';
import { createConfirmedPayment } from './dues';
import { createStartedGroup } from './groups';
import type { Member } from './members';

interface WinOptions extends Partial<NewGroup> {
  /** Santim that `winner` pays before the first draw. The default is the first round in full. */
  paidAmount?: number;
  /** The round whose payout is returned. Each earlier one is drawn too. */
  roundNumber?: number;
}

/** Draws a group whose two shares are both `winner`'s, so that the result is certain. */
export async function createWonPayout(
  server: DevServer,
  winner: Member,
  {
    shareAmount = 50_000,
    paidAmount = 2 * shareAmount,
    roundNumber = 1,
    ...terms
  }: WinOptions = {},
): Promise<Payout> {
  const { client } = winner;
  const group = await createStartedGroup(server, {
    ...terms,
    organizer: winner,
    members: [],
    organizerShareCount: 2,
    shareAmount,
  });
  if (paidAmount > 0) {
    await createConfirmedPayment(server, winner, { amount: paidAmount, groupIds: [group.id] });
  }
  const { data: rounds } = await listRounds({ client, path: { id: group.id } });
  const round = rounds.items[roundNumber - 1]!;
  await server.setClock(round.drawAt);
  const { data: payouts } = await listPayouts({ client });
  return payouts.items.find((payout) => payout.roundId === round.id)!;
}

export async function claimPayoutAs({ client }: Member, { id }: Payout): Promise<void> {
  await claimPayout({ client, path: { id }, body: { acknowledgeShortfall: true } });
}

export async function confirmPayoutAs({ client }: Member, { id }: Payout): Promise<void> {
  const transferReference = `FT${id.slice(-10).toUpperCase()}`;
  await confirmPayout({ client, path: { id }, body: { transferReference } });
}

/** The data of a push that opens `payout`. */
export function createPayoutPushData({ id, kind, amount }: Payout): Record<string, string> {
  const body = { kind: 'payoutUpdated', event: 'sent', payoutId: id, payoutKind: kind, amount };
  return { notificationBody: JSON.stringify(body) };
}
