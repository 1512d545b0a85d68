import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutReview } from '@/api/generated/types.gen';
import { Banner, Card, CheckboxRow, KeyValueRow, ListCard, Text, TextField } from '@/components/ui';
import type { PayoutReviewForm } from '@/hooks/review/usePayoutReviewForm';
import { formatRecentTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { TransferFields } from './TransferFields';

interface PayoutReviewContentProps {
  payout: PayoutReview;
  form: PayoutReviewForm;
}

/** What the reviewer reads and fills in at the payout's current step. */
export function PayoutReviewContent({ payout, form }: PayoutReviewContentProps): ReactElement {
  const { t } = useTranslation();
  const step = form.getStep(payout);

  switch (step) {
    case 'claim':
      return <ClaimFields payout={payout} form={form} />;
    case 'transfer':
      return <TransferFields payout={payout} form={form} />;
    case 'hold':
    case 'fail':
      return (
        <TextField
          label={t(`reviewQueue.reasons.${step}.label`)}
          hint={t('reviewQueue.reasons.hint')}
          error={form.fieldError}
          multiline
          autoFocus
          value={form.values.reason}
          onChangeText={(reason) => form.changeValues({ reason })}
        />
      );
    case 'confirmed':
      return (
        <>
          <Banner tone="primary" message={t('reviewQueue.confirmed')} />
          <Card>
            <KeyValueRow label={t('reviewQueue.amount')} value={formatMoney(t, payout.amount)} />
            {payout.transferReference && (
              <KeyValueRow
                label={t('payouts.transferReference')}
                value={payout.transferReference}
              />
            )}
          </Card>
        </>
      );
    default: {
      const banners = {
        held: {
          tone: 'gold',
          icon: 'pause-circle',
          title: t('payouts.stages.held'),
          message: payout.holdReason ?? '',
        },
        own: { message: t('errors.own_payout') },
        claimedByOther: { message: t('reviewQueue.claimedByOther') },
        settleZero: { message: t('reviewQueue.zeroHint') },
      } as const;
      return (
        <>
          <Banner {...banners[step]} />
          <PayoutFigures payout={payout} />
        </>
      );
    }
  }
}

function ClaimFields({ payout, form }: PayoutReviewContentProps): ReactElement {
  const { t } = useTranslation();
  const shortfallAmount = payout.funding?.shortfallAmount ?? 0;
  return (
    <>
      {payout.failureReason && (
        <Banner tone="danger" title={t('payouts.failedTitle')} message={payout.failureReason} />
      )}
      {payout.unblockAt && (
        <Banner
          tone="gold"
          message={t('errors.payout_account_recently_changed', {
            unblockAt: formatRecentTime(t, payout.unblockAt),
          })}
        />
      )}
      {shortfallAmount > 0 && (
        <ListCard>
          <CheckboxRow
            title={t('reviewQueue.acknowledge', { amount: formatMoney(t, shortfallAmount) })}
            titleColor="danger"
            isChecked={form.values.acknowledgedAmount >= shortfallAmount}
            onChange={(isChecked) =>
              form.changeValues({ acknowledgedAmount: isChecked ? shortfallAmount : 0 })
            }
          />
        </ListCard>
      )}
      <PayoutFigures payout={payout} />
      <Text variant="caption" color="muted">
        {t('reviewQueue.claimHint')}
      </Text>
    </>
  );
}

function PayoutFigures({ payout }: { payout: PayoutReview }): ReactElement {
  const { t } = useTranslation();
  const { amount, funding, potAmount } = payout;
  return (
    <Card>
      <KeyValueRow label={t('reviewQueue.amount')} value={formatMoney(t, amount)} />
      {potAmount !== null && potAmount > amount && (
        <KeyValueRow label={t('reviewQueue.pot')} value={formatMoney(t, potAmount)} />
      )}
      {funding && (
        <>
          <KeyValueRow
            label={t('reviewQueue.cash')}
            value={formatMoney(t, funding.cashAmount)}
            valueColor={funding.shortfallAmount > 0 ? 'danger' : 'default'}
          />
          <KeyValueRow
            label={t('reviewQueue.unpaidDues')}
            value={formatMoney(t, funding.unpaidDuesAmount)}
            valueColor={funding.unpaidDuesAmount > 0 ? 'danger' : 'default'}
          />
        </>
      )}
      <KeyValueRow
        label={t('reviewQueue.waitingSince')}
        value={formatRecentTime(t, payout.createdAt)}
      />
    </Card>
  );
}
