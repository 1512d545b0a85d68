import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentRequest } from '@/api/generated/types.gen';
import { Button } from '@/components/ui';
import type { PreviewState } from '@/hooks/payments/usePaymentPreview';
import { formatMoney } from '@/utils/money';

interface PayButtonProps {
  previewState: PreviewState;
  isBusy: boolean;
  onPay: (request: PaymentRequest) => void;
  /** The lesser choice beside resuming a payment for the same dues. */
  isSecondary?: boolean;
}

/** States the amount as the server read it, and can be pressed only with a current preview. */
export function PayButton({
  previewState: { preview, request, isLoading },
  isBusy,
  onPay,
  isSecondary = false,
}: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const label =
    request && preview
      ? t(isSecondary ? 'pay.button.payAnyway' : 'pay.button.payAmount', {
          amount: formatMoney(t, preview.amount),
        })
      : t('pay.button.pay');

  return (
    <Button
      label={label}
      icon="lock-closed"
      variant={isSecondary ? 'tinted' : 'primary'}
      isLoading={isLoading || isBusy}
      isDisabled={!request && !isLoading}
      onPress={() => request && onPay(request)}
    />
  );
}
