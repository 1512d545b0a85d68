import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedPayout } from '@/api/generated/types.gen';
import { PayoutStageBadge } from '@/components/payouts/PayoutStageBadge';
import { Amount, Badge, ListRow, Row, Text, Tile } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import { formatRecentTime } from '@/utils/dates';
import { formatPayoutSource, getPayoutStage } from '@/utils/payouts';

interface QueuedPayoutRowProps {
  payout: QueuedPayout;
  onPress: () => void;
}

export function QueuedPayoutRow({ payout, onPress }: QueuedPayoutRowProps): ReactElement {
  const { t } = useTranslation();
  const isPot = payout.kind === 'pot';
  return (
    <ListRow
      leading={<Tile icon={isPot ? 'trophy' : 'arrow-undo'} tone={isPot ? 'gold' : 'info'} />}
      title={payout.displayName}
      subtitle={formatPayoutSource(t, payout)}
      trailing={<Amount santim={payout.amount} isUnitHidden />}
      onPress={onPress}
    >
      <Row gap="sm" isWrapping>
        <Text variant="caption" color="muted">
          {formatRecentTime(t, payout.createdAt)}
        </Text>
        <QueueBadge payout={payout} />
      </Row>
    </ListRow>
  );
}

/** Marks the exceptions only, so that they stand out in a long queue. */
function QueueBadge({ payout }: { payout: QueuedPayout }): ReactElement | null {
  const { t } = useTranslation();
  const userId = useUserId();
  const stage = getPayoutStage(payout);

  if (payout.userId === userId) return <Badge tone="neutral" label={t('reviewQueue.own')} />;
  if (payout.isClaimedByMe) return <Badge tone="gold" label={t('reviewQueue.claimedByMe')} />;
  if (stage === 'sent')
    return <Badge tone="info" icon="paper-plane" label={t('reviewQueue.stages.sent')} />;
  if (stage === 'held') return <PayoutStageBadge stage={stage} />;
  if (payout.failureReason) return <Badge tone="danger" label={t('reviewQueue.failedBefore')} />;
  return null;
}
