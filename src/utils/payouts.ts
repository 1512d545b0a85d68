import type { TFunction } from 'i18next';

import type { Payout, PayoutStatus } from '@/api/generated/types.gen';

import { describeGroupRound } from './describeRound';

export type PayoutStage = PayoutStatus | 'held';

export function getPayoutStage({ status, holdReason }: Payout): PayoutStage {
  return holdReason === null ? status : 'held';
}

/** `Merkato Traders · Round 4` for a pot, and `Refund` for a refund. */
export function formatPayoutSource(t: TFunction, { groupName, roundNumber }: Payout): string {
  return roundNumber === null
    ? t('payouts.kinds.refund')
    : describeGroupRound(t, { groupName, roundNumber });
}
