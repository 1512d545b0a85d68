import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentScope } from '@/api/generated/types.gen';
import { Banner, Button, ErrorBanner, ListSkeleton, Sheet } from '@/components/ui';
import { useCheckout } from '@/hooks/payments/useCheckout';
import { usePaymentPreview } from '@/hooks/payments/usePaymentPreview';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatMoney } from '@/utils/money';

import { PayButton } from './PayButton';
import { PaymentLines, PaymentLinesBar } from './PaymentLines';
import { PreviewError } from './PreviewError';

interface PaymentSheetProps {
  scope: PaymentScope;
  onClose: () => void;
}

/** Shows the split of `scope` and pays it. It warns if those dues may be paid already. */
export function PaymentSheet({ scope, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const previewState = usePaymentPreview(scope);
  const checkout = useCheckout({ onCreated: onClose });
  const { preview } = previewState;
  const overlappingPayment = preview?.overlappingPayment;

  function resumePayment(paymentId: string): void {
    onClose();
    navigation.navigate('PaymentResult', { paymentId });
  }

  const footer = (
    <>
      <ErrorBanner error={isOnline && !previewState.error && checkout.error} />
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('pay.offline')} />
      )}
      {overlappingPayment && (
        <Button
          label={t('pay.pending.resume')}
          onPress={() => resumePayment(overlappingPayment.id)}
        />
      )}
      <PayButton
        previewState={previewState}
        isBusy={checkout.isPending}
        isSecondary={Boolean(overlappingPayment)}
        onPay={checkout.startPayment}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('pay.split.title')}
      subtitle={t('pay.split.rule')}
      footer={footer}
    >
      <PreviewError previewState={previewState} />
      {overlappingPayment && (
        <Banner
          tone="gold"
          icon="warning"
          title={t('pay.pending.overlapTitle')}
          message={t('pay.pending.overlapMessage', {
            amount: formatMoney(t, overlappingPayment.amount),
          })}
        />
      )}
      {preview && preview.deferredAmount > 0 && (
        <Banner
          message={t('pay.split.deferred', { amount: formatMoney(t, preview.deferredAmount) })}
        />
      )}
      {preview && <PaymentLinesBar lines={preview.lines} />}
      {preview && <PaymentLines lines={preview.lines} />}
      {!preview && previewState.isLoading && <ListSkeleton rowCount={3} />}
    </Sheet>
  );
}
