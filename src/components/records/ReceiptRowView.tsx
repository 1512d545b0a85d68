import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Badge, ListRow } from '@/components/ui';
import { formatAmount } from '@/utils/money';
import type { ReceiptRow } from '@/utils/records/describeReceipt';

export function ReceiptRowView({ row }: { row: ReceiptRow }): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle, amount, roundBalance } = row;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          <Amount santim={amount} isUnitHidden color={amount < 0 ? 'danger' : 'default'} />
          {roundBalance === 0 && <Badge label={t('receipts.inFull')} tone="primary" />}
          {roundBalance ? (
            <Badge
              label={t('receipts.amountLeft', { amount: formatAmount(roundBalance) })}
              tone="gold"
            />
          ) : null}
        </>
      }
    />
  );
}
