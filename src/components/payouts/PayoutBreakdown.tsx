import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutDetail } from '@/api/generated/types.gen';
import { Card, Divider, KeyValueRow, SectionHeader } from '@/components/ui';
import { formatMoney } from '@/utils/money';

/** The pot, each deduction and the net amount. A payout without deductions needs none. */
export function PayoutBreakdown({ payout }: { payout: PayoutDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (payout.potAmount === null || payout.deductions.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('payouts.breakdown.title')}
        subtitle={t('payouts.breakdown.explanation')}
      />
      <Card>
        <KeyValueRow label={t('payouts.breakdown.pot')} value={formatMoney(t, payout.potAmount)} />
        {payout.deductions.map(({ roundNumber, amount }) => (
          <KeyValueRow
            key={roundNumber}
            label={t('payouts.breakdown.deduction', { number: roundNumber })}
            value={formatMoney(t, -amount)}
            valueColor="danger"
          />
        ))}
        <Divider />
        <KeyValueRow
          label={t('payouts.netAmount')}
          value={formatMoney(t, payout.amount)}
          valueColor="accent"
        />
      </Card>
    </>
  );
}
