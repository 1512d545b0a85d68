import type { TFunction } from 'i18next';

import type { LedgerItem, LedgerPage, LedgerTotals } from '@/api/generated/types.gen';
import { formatDate, formatDateTime, toCalendarDate } from '@/utils/dates';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { AMOUNT_SIGNS, describeTotals } from './ledger';
import { formatPeriod, type Period } from './periods';
import type { OfflineCopy } from './renderCopyHtml';

export interface CachedPeriod {
  /** Newest first. */
  items: LedgerItem[];
  /** Absent unless the server has summed exactly this period. */
  totals?: LedgerTotals;
  updatedAt: number;
}

/** Returns the confirmed items of `period`, or null if `pages` end before the period's start. */
export function selectPeriodItems(pages: LedgerPage[], { from, to }: Period): LedgerItem[] | null {
  const items = pages.flatMap((page) => page.items);
  const isComplete =
    pages.at(-1)?.nextCursor === null ||
    items.some((item) => toCalendarDate(item.occurredAt) < from);
  if (!isComplete) return null;

  return items.filter(({ occurredAt, status }) => {
    const date = toCalendarDate(occurredAt);
    return status === 'confirmed' && from <= date && date <= to;
  });
}

function buildRows(t: TFunction, item: LedgerItem): string[][] {
  const isItemized = item.kind === 'payment' || item.kind === 'deduction';
  const overpayment = { groupName: null, roundNumber: null, amount: item.refundAmount };
  const parts = isItemized
    ? [...item.lines, ...(item.refundAmount > 0 ? [overpayment] : [])]
    : [item];

  return parts.map(({ groupName, roundNumber, amount }) => [
    formatDate(t, item.occurredAt),
    item.receiptNumber ?? '',
    t(`ledger.kinds.${item.kind}`),
    joinDetails(
      groupName ?? t('receipts.overpayment'),
      roundNumber !== null && t('common.roundNumber', { number: roundNumber }),
    ),
    AMOUNT_SIGNS[item.kind] + formatAmount(amount),
  ]);
}

export function buildStatementCopy(
  t: TFunction,
  memberName: string,
  period: Period,
  { items, totals, updatedAt }: CachedPeriod,
): OfflineCopy {
  const rows = [...items].reverse().flatMap((item) => buildRows(t, item));
  const columns = [
    t('receipts.date'),
    t('receipts.title'),
    t('receipts.item'),
    t('ledger.group'),
    t('receipts.amountInBirr'),
  ];
  return {
    fileName: `${getStatementFileStem(period)}-copy.pdf`,
    title: t('ledger.statement.title'),
    headline: { label: t('ledger.statement.period'), value: formatPeriod(t, period, formatDate) },
    fields: [
      { label: t('receipts.member'), value: memberName },
      { label: t('ledger.statement.asOf'), value: formatDateTime(t, updatedAt) },
      ...(totals ? describeTotals(t, totals) : []),
    ],
    ...(rows.length > 0 ? { table: { columns, rows } } : { note: t('ledger.statement.empty') }),
  };
}

export function getStatementFileStem({ from, to }: Period): string {
  return `Zur-statement-${from}-to-${to}`;
}
