import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditAction, AuditEntry } from '@/api/generated/types.gen';
import { Card, type IconName, ListRow, Text, Tile } from '@/components/ui';
import { spacing, type Tone } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatMemberName, joinDetails } from '@/utils/text';

const ACTION_STYLES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  groupApproved: { icon: 'shield-checkmark', tone: 'primary' },
  groupRejected: { icon: 'close', tone: 'danger' },
  payoutClaimed: { icon: 'paper-plane', tone: 'info' },
  payoutClaimedWithShortfall: { icon: 'warning', tone: 'gold' },
  payoutConfirmed: { icon: 'checkmark', tone: 'primary' },
  payoutFailed: { icon: 'alert', tone: 'danger' },
  payoutHeld: { icon: 'pause', tone: 'gold' },
  payoutReleased: { icon: 'play', tone: 'neutral' },
};

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const transfer =
    entry.amount !== null &&
    t('reviewQueue.auditLog.recipient', {
      amount: formatMoney(t, entry.amount),
      name: formatMemberName(t, entry.recipientName ?? ''),
    });
  const reviewerName = formatMemberName(t, entry.reviewerName);

  return (
    <ListRow
      leading={<Tile {...ACTION_STYLES[entry.action]} />}
      title={t(`reviewQueue.auditLog.actions.${entry.action}`)}
      subtitle={entry.groupName ?? t('payouts.kinds.refund')}
    >
      {transfer && <Text variant="caption">{transfer}</Text>}
      {entry.note && (
        <Card variant="subtle" style={styles.note}>
          <Text variant="caption" selectable>
            {entry.note}
          </Text>
        </Card>
      )}
      <Text variant="caption" color="muted">
        {joinDetails(
          formatTime(entry.createdAt),
          t('reviewQueue.auditLog.reviewer', { name: reviewerName }),
        )}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: spacing.xs, paddingVertical: spacing.sm },
});
