import type { TFunction } from 'i18next';

import type { Receipt } from '@/api/generated/types.gen';
import { formatAmount, formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { describeReceipt } from './describeReceipt';
import type { OfflineCopy } from './renderCopyHtml';

/** Returns null for a statement, whose rows are not part of its receipt. */
export function buildReceiptCopy(t: TFunction, receipt: Receipt): OfflineCopy | null {
  const { title, headline, breakdown, fields, note } = describeReceipt(t, receipt);
  if (!headline) return null;

  return {
    fileName: `${receipt.number}-copy.pdf`,
    title,
    headline: { label: headline.label, value: formatMoney(t, headline.amount) },
    fields: [{ label: t('receipts.title'), value: receipt.number }, ...fields],
    table: breakdown && {
      columns: [breakdown.heading, '', t('receipts.amountInBirr')],
      rows: breakdown.rows.map(({ title, subtitle, amount, roundBalance }) => [
        title,
        joinDetails(
          subtitle,
          roundBalance ? t('pay.split.left', { amount: formatAmount(roundBalance) }) : null,
        ),
        formatAmount(amount),
      ]),
      total: { label: t('receipts.total'), value: formatAmount(headline.amount) },
    },
    note,
  };
}
