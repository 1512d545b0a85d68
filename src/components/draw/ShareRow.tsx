import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoundShare } from '@/api/generated/types.gen';
import { Badge, ListRow, Tile } from '@/components/ui';
import { formatAmount } from '@/utils/money';
import { formatMemberName } from '@/utils/text';

interface ShareRowProps {
  share: RoundShare;
  shareAmount: number;
  isOwn: boolean;
  isWinner: boolean;
}

/** A share, and what it has paid of one round. */
export const ShareRow = memo(function ShareRow({
  share,
  shareAmount,
  isOwn,
  isWinner,
}: ShareRowProps): ReactElement {
  const { t } = useTranslation();
  const ownerTone = isOwn ? 'info' : 'primary';

  function renderPaymentBadge(): ReactElement {
    if (share.paidAmount >= shareAmount) {
      return <Badge label={t('draw.shares.paid')} icon="checkmark" />;
    }
    if (share.paidAmount === 0) return <Badge label={t('draw.shares.unpaid')} tone="neutral" />;
    const label = t('draw.shares.partial', { amount: formatAmount(share.paidAmount) });
    return <Badge label={label} tone="info" />;
  }

  return (
    <ListRow
      leading={<Tile label={share.index} tone={isWinner ? 'highlight' : ownerTone} size={36} />}
      title={isOwn ? t('common.you') : formatMemberName(t, share.displayName)}
      subtitle={isWinner ? t('draw.shares.winner') : undefined}
      trailing={renderPaymentBadge()}
    />
  );
});
