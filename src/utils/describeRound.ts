import type { TFunction } from 'i18next';

import { joinDetails } from './text';

interface RoundShares {
  roundNumber: number;
  shareCount: number;
}

/** `Round 12 · 2 shares · detail` */
export function describeRound(
  t: TFunction,
  { roundNumber, shareCount }: RoundShares,
  detail?: string | false,
): string {
  return joinDetails(
    t('common.roundNumber', { number: roundNumber }),
    shareCount > 1 && t('common.shareCount', { count: shareCount }),
    detail,
  );
}

/** `Merkato Traders · Round 4`. A no-break space keeps the number with its word. */
export function describeGroupRound(
  t: TFunction,
  { groupName, roundNumber }: { groupName: string | null; roundNumber: number },
): string {
  const round = t('common.roundNumber', { number: roundNumber }).replace(' ', '\u00a0');
  return joinDetails(groupName, round);
}
