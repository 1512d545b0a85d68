import type { Due } from '@/api/generated/types.gen';

/** The server refuses a payment for more dues than this. */
const MAX_PAYMENT_DUE_COUNT = 2000;

export type DueTiming = 'overdue' | 'today' | 'upcoming';

/** A member's open dues in one round, over all their shares. */
export interface DueRound extends Pick<
  Due,
  'roundId' | 'groupName' | 'roundNumber' | 'dueDate' | 'daysUntilDue' | 'amount' | 'balance'
> {
  dueIds: string[];
  hasPendingPayment: boolean;
}

export interface DueSection {
  key: DueTiming;
  data: DueRound[];
}

export function getDueTiming({ daysUntilDue }: { daysUntilDue: number }): DueTiming {
  if (daysUntilDue === 0) return 'today';
  return daysUntilDue < 0 ? 'overdue' : 'upcoming';
}

export function toDueRound(due: Due): DueRound {
  const { roundId, groupName, roundNumber, dueDate, daysUntilDue, amount, balance } = due;
  return {
    roundId,
    groupName,
    roundNumber,
    dueDate,
    daysUntilDue,
    amount,
    balance,
    dueIds: [due.id],
    hasPendingPayment: due.pendingPaymentId !== null,
  };
}

/** Joins neighbors of the same round. In priority order, a round's dues are always adjacent. */
export function mergeDueRounds(parts: readonly DueRound[]): DueRound[] {
  const rounds: DueRound[] = [];
  for (const part of parts) {
    const previous = rounds.at(-1);
    if (previous?.roundId !== part.roundId) {
      rounds.push(part);
      continue;
    }
    rounds[rounds.length - 1] = {
      ...previous,
      amount: previous.amount + part.amount,
      balance: previous.balance + part.balance,
      dueIds: [...previous.dueIds, ...part.dueIds],
      hasPendingPayment: previous.hasPendingPayment || part.hasPendingPayment,
    };
  }
  return rounds;
}

export function groupIntoSections(rounds: readonly DueRound[]): DueSection[] {
  return (['overdue', 'today', 'upcoming'] as const)
    .map((key) => ({ key, data: rounds.filter((round) => getDueTiming(round) === key) }))
    .filter(({ data }) => data.length > 0);
}

interface Preselection {
  roundIds: Set<string>;
  /** False while rounds after the given ones could still belong to it. */
  isComplete: boolean;
}

/** Selects what is due now and not already being paid, as far as one payment can cover it. */
export function preselectDueNow(rounds: readonly DueRound[]): Preselection {
  const roundIds = new Set<string>();
  let dueCount = 0;
  for (const round of rounds.filter(({ hasPendingPayment }) => !hasPendingPayment)) {
    dueCount += round.dueIds.length;
    if (getDueTiming(round) === 'upcoming' || dueCount > MAX_PAYMENT_DUE_COUNT) {
      return { roundIds, isComplete: true };
    }
    roundIds.add(round.roundId);
  }
  return { roundIds, isComplete: false };
}
