import type { TFunction } from 'i18next';

import type { LedgerItem, LedgerTotals } from '@/api/generated/types.gen';
import { toCalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import type { LabelledValue } from './describeReceipt';

export interface LedgerDay {
  /** The `YYYY-MM-DD` date in Addis Ababa. */
  key: string;
  data: LedgerItem[];
}

/** `items` must be in order of time. */
export function groupItemsByDay(items: LedgerItem[]): LedgerDay[] {
  const days: LedgerDay[] = [];
  for (const item of items) {
    const key = toCalendarDate(item.occurredAt);
    const lastDay = days.at(-1);
    if (lastDay?.key === key) {
      lastDay.data.push(item);
    } else {
      days.push({ key, data: [item] });
    }
  }
  return days;
}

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
