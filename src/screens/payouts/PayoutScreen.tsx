import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutDetails } from '@/components/payouts/PayoutDetails';
import { PayoutStageBadge } from '@/components/payouts/PayoutStageBadge';
import {
  Amount,
  Button,
  Header,
  ListSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollBody,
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
        <Row gap="sm" justify="space-between" isWrapping>
          <Amount santim={payout.amount} variant="display" color="onBrand" />
          <PayoutStageBadge stage={getPayoutStage(payout)} />
        </Row>
      )}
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
      <QueryView query={payoutQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(loadedPayout) => (
          <ScrollBody onRefresh={payoutQuery.refetch}>
            <PayoutDetails payout={loadedPayout} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
