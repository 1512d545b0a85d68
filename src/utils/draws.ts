import type { TFunction } from 'i18next';

import type { Round, RoundDetail, Share } from '@/api/generated/types.gen';

import type { RoundVerification } from './drawVerification';
import { formatAmount, formatMoney } from './money';
import { formatMemberName } from './text';

export function findWinner(round: Round, shares: Share[]): Share | undefined {
  return shares.find((share) => share.id === round.winnerShareId);
}

export function findNextRound<Item extends Round>(rounds: Item[]): Item | undefined {
  return rounds.find((round) => round.status !== 'drawn');
}

/** Separates a hash into blocks of four characters, which are easier to compare and can wrap. */
export function splitIntoBlocks(hash: string): string {
  return hash.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Describes a drawn round in one or two sentences, for sharing and for screen readers. */
export function formatDrawResult(
  t: TFunction,
  round: RoundDetail,
  winner: Share | undefined,
  hasMismatch: boolean,
): string {
  const values = { group: round.groupName, round: round.number };
  if (hasMismatch || !winner) return t('draw.mismatch.summary', values);
  return t('draw.result', {
    ...values,
    name: formatMemberName(t, winner.displayName),
    number: winner.index,
    amount: formatMoney(t, round.potAmount),
  });
}

/** Lists the values that reproduce the draw, one per line. */
export function formatDrawValues(
  t: TFunction,
  round: Round,
  { savedSeedHash, selection }: RoundVerification,
): string {
  const entries = [
    [t('draw.values.seedHash'), savedSeedHash],
    [t('draw.values.seed'), round.seed],
    [t('draw.values.roundId'), round.id],
    [t('draw.values.eligibleShares'), selection?.eligibleShareIndexes.join(', ')],
  ];
  return entries
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

export function formatCollection(t: TFunction, round: Round): string {
  return t('draw.collected', {
    collected: formatAmount(round.collectedAmount),
    pot: formatMoney(t, round.potAmount),
  });
}
