import type { TFunction } from 'i18next';

import type {
  PaymentReceiptDetails,
  PayoutReceiptDetails,
  Receipt,
} from '@/api/generated/types.gen';
import { formatDate, formatDateTime } from '@/utils/dates';
import { describeRound } from '@/utils/describeRound';
import { joinDetails } from '@/utils/text';

import { formatPeriod } from './periods';

export interface LabelledValue {
  label: string;
  value: string;
}

export interface ReceiptRow {
  title: string;
  subtitle: string;
  amount: number;
  /** What was still owed for the round after this payment. */
  roundBalance?: number | null;
}

/** A receipt in the member's language, as both the screen and the offline copy show it. */
export interface ReceiptDescription {
  title: string;
  /** Absent for a statement. */
  headline?: { label: string; amount: number };
  breakdown?: { heading: string; rows: ReceiptRow[] };
  fields: LabelledValue[];
  note?: string;
}

function createOptionalField(label: string, value: string | null): LabelledValue[] {
  return value === null ? [] : [{ label, value }];
}

type DetailsDescription = Pick<ReceiptDescription, 'breakdown' | 'fields' | 'note'>;

function describePayment(t: TFunction, payment: PaymentReceiptDetails): DetailsDescription {
  const rows = payment.lines.map((line): ReceiptRow => ({
    title: line.groupName,
    subtitle: describeRound(t, line),
    amount: line.amount,
    roundBalance: line.roundBalance,
  }));
  const hasRefund = payment.refundAmount > 0;
  if (hasRefund) {
    const subtitle = t('ledger.kinds.refund');
    rows.push({ title: t('receipts.overpayment'), subtitle, amount: payment.refundAmount });
  }
  return {
    breakdown: { heading: t('receipts.splitHeading'), rows },
    fields: createOptionalField(t('receipts.providerReference'), payment.providerRef),
    note: hasRefund ? t('receipts.overpaymentNote') : undefined,
  };
}

function describePayout(t: TFunction, payout: PayoutReceiptDetails): DetailsDescription {
  const potRow = {
    title: t('receipts.pot'),
    subtitle: joinDetails(
      t('common.roundNumber', { number: payout.roundNumber }),
      t('common.shareNumber', { number: payout.shareIndex }),
    ),
    amount: payout.potAmount,
  };
  const deductionRows = payout.deductions.map((line) => ({
    title: t('receipts.overdueDues'),
    subtitle: describeRound(t, line),
    amount: -line.amount,
  }));
  return {
    breakdown: { heading: t('receipts.potHeading'), rows: [potRow, ...deductionRows] },
    fields: [
      { label: t('ledger.group'), value: payout.groupName },
      { label: t('receipts.draw'), value: formatDateTime(t, payout.drawAt) },
      ...createOptionalField(t('receipts.transferReference'), payout.transferReference),
    ],
    note: deductionRows.length > 0 ? t('receipts.deductionNote') : undefined,
  };
}

function describeDetails(t: TFunction, details: Receipt['details']): DetailsDescription {
  switch (details.type) {
    case 'payment':
      return describePayment(t, details);
    case 'payout':
      return describePayout(t, details);
    case 'refund':
      return {
        fields: [
          { label: t('receipts.titles.payment'), value: details.paymentReceiptNumber },
          ...createOptionalField(t('receipts.transferReference'), details.transferReference),
        ],
        note: t('receipts.refundNote'),
      };
    case 'statement':
      return {
        fields: [
          { label: t('ledger.statement.period'), value: formatPeriod(t, details, formatDate) },
        ],
      };
  }
}

export function describeReceipt(t: TFunction, receipt: Receipt): ReceiptDescription {
  const { details } = receipt;
  const { fields, ...description } = describeDetails(t, details);
  return {
    ...description,
    title: t(`receipts.titles.${details.type}`),
    headline:
      details.type === 'statement'
        ? undefined
        : { label: t(`receipts.headlines.${details.type}`), amount: details.amount },
    fields: [
      { label: t('receipts.member'), value: receipt.memberName },
      { label: t('receipts.date'), value: formatDateTime(t, receipt.issuedAt) },
      ...fields,
    ],
  };
}
