import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutDetail } from '@/api/generated/types.gen';
import {
  Banner,
  Button,
  Card,
  CopyButton,
  KeyValueRow,
  ListCard,
  SectionHeader,
} from '@/components/ui';

import { AccountBlockBanner } from './AccountBlockBanner';
import { PayoutAccountRow } from './PayoutAccountRow';
import { PayoutBreakdown } from './PayoutBreakdown';
import { PayoutProgress } from './PayoutProgress';

export function PayoutDetails({ payout }: { payout: PayoutDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failureReason, holdReason, paymentId, roundId, transferReference } = payout;

  function openAccount(): void {
    navigation.navigate('PayoutAccount');
  }

  return (
    <>
      {holdReason && (
        <Banner
          tone="gold"
          icon="pause-circle"
          title={t('payouts.heldTitle')}
          message={holdReason}
        />
      )}
      {failureReason && (
        <Banner
          tone="danger"
          title={t('payouts.failedTitle')}
          message={failureReason}
          action={{ label: t('payouts.checkAccount'), onPress: openAccount }}
        />
      )}
      <AccountBlockBanner unblockAt={payout.unblockAt} />
      <PayoutProgress payout={payout} />
      <PayoutBreakdown payout={payout} />
      {payout.amount > 0 && (
        <>
          <SectionHeader title={t('payouts.destinationTitle')} />
          <ListCard>
            <PayoutAccountRow
              account={payout.destination}
              onPress={payout.status === 'pending' ? openAccount : undefined}
            />
          </ListCard>
        </>
      )}
      {transferReference && (
        <Card>
          <KeyValueRow
            label={t('payouts.transferReference')}
            value={transferReference}
            trailing={<CopyButton value={transferReference} label={t('payouts.copyReference')} />}
          />
        </Card>
      )}
      {roundId && (
        <Button
          label={t('payouts.viewDraw')}
          icon="trophy-outline"
          variant="tinted"
          onPress={() => navigation.navigate('Draw', { roundId }, { pop: true })}
        />
      )}
      {paymentId && (
        <Button
          label={t('payouts.viewPayment')}
          icon="wallet-outline"
          variant="tinted"
          onPress={() => navigation.navigate('PaymentResult', { paymentId }, { pop: true })}
        />
      )}
    </>
  );
}
