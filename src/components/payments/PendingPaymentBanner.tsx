import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingPayment } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui';
import { formatMoney } from '@/utils/money';

export function PendingPaymentBanner({ payment }: { payment: PendingPayment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="hourglass-outline"
      message={t('pay.pending.message', { amount: formatMoney(t, payment.amount) })}
      action={{
        label: t('pay.pending.resume'),
        onPress: () => navigation.navigate('PaymentResult', { paymentId: payment.id }),
      }}
    />
  );
}
