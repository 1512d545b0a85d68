import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api/generated/types.gen';
import { Banner, Card, CopyButton, KeyValueRow, SectionHeader } from '@/components/ui';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { PaymentLines } from './PaymentLines';
import { ResultExplanation } from './ResultExplanation';
import { getResultState } from './ResultHeader';

/** What the payment's state means, its split, and the figures of its receipt. */
export function ResultDetails({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const state = getResultState(payment);
  const { lines, receiptNumber, providerRef } = payment;

  return (
    <>
      {state === 'confirmed' ? (
        <AdjustmentNotices payment={payment} />
      ) : (
        <ResultExplanation state={state} expiresAt={payment.expiresAt} />
      )}
      {state === 'waiting' && <SectionHeader isMinor title={t('pay.result.plannedSplit')} />}
      {state !== 'unopened' && lines.length > 0 && <PaymentLines lines={lines} />}
      <Card>
        {receiptNumber && <KeyValueRow label={t('pay.result.receipt')} value={receiptNumber} />}
        <KeyValueRow
          label={t('pay.result.date')}
          value={formatDateTime(t, payment.confirmedAt ?? payment.createdAt)}
        />
        {providerRef && (
          <KeyValueRow
            label={t('pay.result.providerRef')}
            value={providerRef}
            // Without a receipt to share, the reference is what a member quotes to the provider.
            trailing={
              !receiptNumber && (
                <CopyButton value={providerRef} label={t('pay.result.copyProviderRef')} />
              )
            }
          />
        )}
      </Card>
    </>
  );
}

/** Explains why a confirmed payment was not applied as it was previewed. */
function AdjustmentNotices({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, capturedAmount, refundAmount, refundPayoutId } = payment;

  return (
    <>
      {capturedAmount !== null && capturedAmount !== amount && (
        <Banner
          tone="gold"
          icon="information-circle"
          message={t('pay.result.amountDiffers', {
            captured: formatMoney(t, capturedAmount),
            requested: formatMoney(t, amount),
          })}
        />
      )}
      {refundPayoutId && (
        <Banner
          icon="return-down-back"
          title={t('pay.result.refundTitle', { amount: formatMoney(t, refundAmount) })}
          message={t('pay.result.refundMessage')}
          action={{
            label: t('pay.result.followRefund'),
            onPress: () => navigation.navigate('Payout', { payoutId: refundPayoutId }),
          }}
        />
      )}
    </>
  );
}
