import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api/generated/types.gen';
import { ResultDetails } from '@/components/payments/ResultDetails';
import { ResultHeader } from '@/components/payments/ResultHeader';
import { DocumentActions } from '@/components/records/DocumentActions';
import {
  Banner,
  Button,
  Header,
  KeyValueSkeleton,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { useCheckoutPage } from '@/hooks/payments/useCheckoutPage';
import { usePayment } from '@/hooks/payments/usePayment';
import { useEndResumptionOnLeave } from '@/hooks/payments/usePaymentResumption';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';

export function PaymentResultScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentResult'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paymentQuery = usePayment(route.params.paymentId);
  const checkoutPage = useCheckoutPage(route.params.checkoutUrl);
  useEndResumptionOnLeave(route.params.paymentId);
  const payment = paymentQuery.data;

  function renderActions({ status, receiptId, checkoutUrl }: Payment): ReactElement {
    if (receiptId) {
      return (
        <>
          <DocumentActions receiptId={receiptId} />
          <Button label={t('common.actions.done')} onPress={navigation.goBack} />
        </>
      );
    }
    if (status === 'initiated' && checkoutUrl) {
      return (
        <>
          {isOnline && checkoutPage.hasFailed && (
            <Banner tone="danger" message={t('pay.result.checkoutFailed')} />
          )}
          <Button
            label={t('pay.result.openCheckout')}
            icon="open-outline"
            isDisabled={!isOnline}
            onPress={() => checkoutPage.openPage(checkoutUrl)}
          />
          <Button
            label={t('pay.result.later')}
            variant="text"
            isCompact
            onPress={navigation.goBack}
          />
        </>
      );
    }
    return (
      <>
        <Button
          label={t('pay.result.tryAgain')}
          icon="refresh"
          onPress={() => navigation.popTo('Tabs', { screen: 'Pay', merge: true })}
        />
        <Button
          label={t('common.actions.close')}
          variant="text"
          isCompact
          onPress={navigation.goBack}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        !payment && <Header title={t('pay.result.loadingTitle')} onBack={navigation.goBack} />
      }
      footer={payment && renderActions(payment)}
    >
      <ScrollBody
        header={payment && <ResultHeader payment={payment} />}
        onRefresh={paymentQuery.refetch}
      >
        <QueryView
          isInline
          query={paymentQuery}
          skeleton={
            <>
              <ListSkeleton rowCount={2} />
              <KeyValueSkeleton />
            </>
          }
        >
          {(loadedPayment) => <ResultDetails payment={loadedPayment} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
