import { listPayouts } from '@/api/generated/sdk.gen';

import type { DevServer } from './DevServer';
import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  TWO_GROUPS,
} from './dues';
import { createReviewer, type Member } from './members';
import { claimPayoutAs, confirmPayoutAs } from './payouts';

/** Pays 600 birr of `TWO_GROUPS`: 500 to Merkato Traders and 100 of 300 to Office Equb. */
export async function createMemberWithPayment(
  server: DevServer,
  displayName?: string,
): ReturnType<typeof createMemberWithDues> {
  const member = await createMemberWithDues(server, TWO_GROUPS, displayName);
  await createConfirmedPayment(server, member, { amount: 60_000 });
  return member;
}

/** Confirms two payments for the same 800 birr, so that all of the second is to be refunded. */
export async function createMemberWithOverpayment(
  server: DevServer,
): ReturnType<typeof createMemberWithDues> {
  const member = await createMemberWithDues(server);
  const { providerRef } = await createPendingPayment(member, { amount: 80_000 });
  await createConfirmedPayment(server, member, { amount: 80_000 });
  await server.confirmPayment(providerRef);
  return member;
}

/** Has a reviewer transfer each of the member's payouts and refunds. */
export async function transferPayouts(server: DevServer, { client }: Member): Promise<void> {
  const reviewer = await createReviewer(server);
  for (const payout of (await listPayouts({ client })).data.items) {
    await claimPayoutAs(reviewer, payout);
    await confirmPayoutAs(reviewer, payout);
  }
}
