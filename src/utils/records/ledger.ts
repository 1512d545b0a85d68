import type { TFunction } from 'i18next';

import type { LedgerTotals } from '@/api/generated/types.gen';
import { formatMoney } from '@/utils/money';

import type { LabelledValue } from './describeReceipt';

/** Paid and received, then deducted and refunded where there is any. */
export function describeTotals(t: TFunction, totals: LedgerTotals): LabelledValue[] {
  const optionalNames = (['deducted', 'refunded'] as const).filter(
    (name) => totals[`${name}Amount`] > 0,
  );
  return (['paid', 'received', ...optionalNames] as const).map((name) => ({
    label: t(`ledger.totals.${name}`),
    value: formatMoney(t, totals[`${name}Amount`]),
  }));
}

/** Money that leaves the member is negative. A deduction moves none, and has no sign. */
export const AMOUNT_SIGNS = { payment: '-', deduction: '', payout: '+', refund: '+' } as const;
