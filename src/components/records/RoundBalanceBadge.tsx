import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { formatAmount } from '@/utils/money';

/** Says what is still owed for a round after a payment. */
export function RoundBalanceBadge({ roundBalance }: { roundBalance: number }): ReactElement {
  const { t } = useTranslation();
  return roundBalance > 0 ? (
    <Badge tone="gold" label={t('pay.split.left', { amount: formatAmount(roundBalance) })} />
  ) : (
    <Badge label={t('pay.split.inFull')} />
  );
}
