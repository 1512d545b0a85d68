import type { ReactElement } from 'react';

import { Amount, ListRow } from '@/components/ui';
import type { ReceiptRow } from '@/utils/records/describeReceipt';

import { RoundBalanceBadge } from './RoundBalanceBadge';

export function ReceiptRowView({ row }: { row: ReceiptRow }): ReactElement {
  const { title, subtitle, amount, roundBalance = null } = row;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          <Amount santim={amount} isUnitHidden color={amount < 0 ? 'danger' : 'default'} />
          {roundBalance !== null && <RoundBalanceBadge roundBalance={roundBalance} />}
        </>
      }
    />
  );
}
