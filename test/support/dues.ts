import { randomUUID } from 'node:crypto';

import { createPayment, listDues } from '@/api/generated/sdk.gen';
import type { Group, NewGroup, Payment, PaymentScope } from '@/api/generated/types.gen';
import { addDays, toCalendarDate } from '@/utils/dates';

import type { DevServer } from './DevServer';
import { createStartedGroup } from './groups';
import { createMember, type Member } from './members';

export interface IndebtedGroup extends Partial<NewGroup> {
  /** When the first round is due, in days from the moment that the builder returns. */
  daysUntilDue: number;
}

/** 500 birr overdue in one group and 300 due today in another. Each has a second round next week. */
export const TWO_GROUPS: IndebtedGroup[] = [
  { name: 'Merkato Traders', shareAmount: 50_000, daysUntilDue: -2 },
  { name: 'Office Equb', shareAmount: 30_000, daysUntilDue: 0 },
];

/** 1,000 birr due now: 500 overdue, and 2 × 100 and 300 due today. */
export const THREE_GROUPS: IndebtedGroup[] = [
  { name: 'Merkato Traders', shareAmount: 50_000, daysUntilDue: -3 },
  { name: 'Bole Taxi Drivers', shareAmount: 10_000, organizerShareCount: 2, daysUntilDue: 0 },
  { name: 'የቢሮ እቁብ', shareAmount: 30_000, cycle: 'monthly', daysUntilDue: 0 },
];

/** The longest names, the largest share amount and the most shares. */
export const LARGEST_GROUPS: IndebtedGroup[] = [
  'Addis Ababa Merkato Wholesale Coffee and Spice Traders Union',
  'የአዲስ አበባ መርካቶ የቡናና የቅመማ ቅመም ጅምላ ነጋዴዎች የጋራ ቁጠባና መረዳጃ እቁብ ማህበር',
].map((name, index) => ({
  name,
  shareAmount: 100_000_000,
  organizerShareCount: 99,
  daysUntilDue: index - 1,
}));

/** 21 groups × 2 rounds × 49 dues of 10 birr are due now: 58 more than one payment covers. */
export const GROUPS_OVER_DUE_LIMIT: IndebtedGroup[] = Array.from({ length: 21 }, (_, index) => ({
  name: `Daily equb ${index + 1}`,
  cycle: 'daily',
  shareAmount: 1000,
  organizerShareCount: 49,
  daysUntilDue: -1,
}));

/** Starts `groups` with a new member as organizer, and moves the clock to 15:00 on the given day. */
export async function createMemberWithDues(
  server: DevServer,
  groups: IndebtedGroup[] = TWO_GROUPS,
  displayName?: string,
): Promise<Member & { groups: Group[] }> {
  const member = await createMember(server, displayName);
  const members = [await createMember(server, 'Dawit Alemu')];
  const dayCount = 1 - Math.min(0, ...groups.map((group) => group.daysUntilDue));
  const finalDate = addDays(toCalendarDate((await server.getTime()).getTime()), dayCount);

  const startedGroups: Group[] = [];
  for (const { daysUntilDue, ...terms } of groups) {
    const startDate = addDays(finalDate, daysUntilDue);
    startedGroups.push(
      await createStartedGroup(server, { ...terms, organizer: member, members, startDate }),
    );
  }
  await server.setClock(`${finalDate}T15:00:00+03:00`);
  return { ...member, groups: startedGroups };
}

/** The balances of the member's first open dues, in priority order. */
export async function listBalances({ client }: Member): Promise<number[]> {
  return (await listDues({ client })).data.items.map((due) => due.balance);
}

/** Creates a payment as another phone would. */
export async function createPendingPayment(
  { client }: Member,
  body: PaymentScope,
): Promise<Payment & { providerRef: string }> {
  const headers = { 'Idempotency-Key': randomUUID() };
  const { data: payment } = await createPayment({ client, body, headers });
  return { ...payment, providerRef: String(payment.providerRef) };
}

export async function createConfirmedPayment(
  server: DevServer,
  member: Member,
  body: PaymentScope,
): Promise<void> {
  await server.confirmPayment((await createPendingPayment(member, body)).providerRef);
}

/** The fake provider's checkout address ends with the payment's reference. */
export function getProviderRef(checkoutUrl: string): string {
  return checkoutUrl.slice(checkoutUrl.lastIndexOf('/') + 1);
}
