import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutDetails } from '@/components/payouts/PayoutDetails';
import { PayoutStageBadge } from '@/components/payouts/PayoutStageBadge';
import { AmountHeadline, AmountHeadlineSkeleton } from '@/components/records/AmountHeadline';
import {
  Button,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
} from '@/components/ui';
import { usePayout } from '@/hooks/payouts/usePayout';
import type { RootScreenProps } from '@/types/navigation';
import { formatPayoutSource, getPayoutStage } from '@/utils/payouts';

export function PayoutScreen({ navigation, route }: RootScreenProps<'Payout'>): ReactElement {
  const { t } = useTranslation();
  const payoutQuery = usePayout(route.params.payoutId);
  const payout = payoutQuery.data;
  const receiptId = payout?.receiptId;

  const header = (
    <Header
      title={t(`payouts.kinds.${payout?.kind ?? 'pot'}`)}
      subtitle={payout?.kind === 'pot' ? formatPayoutSource(t, payout) : undefined}
      onBack={navigation.goBack}
    >
      {payout && (
        <AmountHeadline
          label={t(receiptId ? 'receipts.headlines.payout' : 'payouts.netAmount')}
          amount={payout.amount}
          badge={<PayoutStageBadge stage={getPayoutStage(payout)} />}
        />
      )}
      {payoutQuery.isLoading && <AmountHeadlineSkeleton />}
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={
        receiptId && (
          <Button
            label={t('payouts.viewReceipt')}
            icon="receipt-outline"
            onPress={() => navigation.navigate('Receipt', { receiptId })}
          />
        )
      }
    >
      <QueryView query={payoutQuery} skeleton={<PayoutSkeleton />}>
        {(loadedPayout) => (
          <ScrollBody onRefresh={payoutQuery.refetch}>
            <PayoutDetails payout={loadedPayout} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function PayoutSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={3} />
      <Skeleton width={140} height={24} />
      <ListSkeleton rowCount={1} />
    </>
  );
}
