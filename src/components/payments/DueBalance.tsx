import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Text } from '@/components/ui';
import { getDueTiming } from '@/utils/dueRounds';
import { formatAmount } from '@/utils/money';

interface DueBalanceProps {
  due: { amount: number; balance: number; daysUntilDue: number };
}

/** The end of a due's row: its balance and, once partly paid, its full amount. */
export function DueBalance({ due }: DueBalanceProps): ReactElement {
  const { t } = useTranslation();
  const color = getDueTiming(due) === 'overdue' ? 'danger' : 'default';
  return (
    <>
      <Amount santim={due.balance} color={color} isUnitHidden />
      {due.balance < due.amount && (
        <Text variant="caption" color="info">
          {t('pay.ofAmount', { amount: formatAmount(due.amount) })}
        </Text>
      )}
    </>
  );
}
