import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerItem } from '@/api/generated/types.gen';
import { Badge, type IconName, ListRow, Row, Text, Tile, Touchable } from '@/components/ui';
import { spacing, type Tone } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatAmount } from '@/utils/money';
import { AMOUNT_SIGNS } from '@/utils/records/ledger';
import { joinDetails } from '@/utils/text';

import { LedgerItemLines } from './LedgerItemLines';

/** A hyphen and a word joiner. The font has no glyph for U+2011. */
const UNBREAKABLE_HYPHEN = '-\u2060';

const TILES: Record<LedgerItem['kind'] | 'failed' | 'expired', { icon: IconName; tone: Tone }> = {
  payment: { icon: 'arrow-up', tone: 'neutral' },
  deduction: { icon: 'remove', tone: 'gold' },
  payout: { icon: 'trophy', tone: 'primary' },
  refund: { icon: 'arrow-undo', tone: 'info' },
  failed: { icon: 'close', tone: 'danger' },
  expired: { icon: 'time-outline', tone: 'neutral' },
};

function getTitle(t: TFunction, { kind, status, groupName, lines }: LedgerItem): string {
  if (status === 'failed') return t('ledger.paymentFailed');
  if (status === 'expired') return t('ledger.paymentExpired');
  if (groupName && kind === 'payout') return t('ledger.payoutOf', { groupName });
  if (groupName && kind === 'deduction') return t('ledger.deductionFrom', { groupName });

  const groupCount = new Set(lines.map((line) => line.groupId)).size;
  if (groupCount > 1) return t('ledger.paymentToGroups', { count: groupCount });
  return lines[0]?.groupName ?? t(`ledger.kinds.${kind}`);
}

export const LedgerItemRow = memo(function LedgerItemRow({
  item,
}: {
  item: LedgerItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, status, receiptId, payoutId } = item;
  const isUnsuccessful = status === 'failed' || status === 'expired';
  const isConfirmed = status === 'confirmed';
  const isItemized = item.lines.length > 1 || item.refundAmount > 0;
  const roundNumber = item.lines[0]?.roundNumber ?? item.roundNumber;
  const sign = isConfirmed ? AMOUNT_SIGNS[kind] : '';

  function openItem(): void {
    if (receiptId) navigation.navigate('Receipt', { receiptId });
    else if (payoutId) navigation.navigate('Payout', { payoutId });
    else navigation.navigate('PaymentResult', { paymentId: item.id });
  }

  return (
    <Touchable onPress={openItem}>
      <ListRow
        leading={<Tile {...TILES[isUnsuccessful ? status : kind]} />}
        title={getTitle(t, item)}
        subtitle={joinDetails(
          kind !== 'payout' && formatTime(item.occurredAt),
          !isItemized && roundNumber !== null && t('common.roundNumber', { number: roundNumber }),
          isUnsuccessful
            ? t('ledger.duesUnchanged')
            : item.receiptNumber?.replace('-', UNBREAKABLE_HYPHEN),
        )}
        trailing={
          <Text
            variant={isUnsuccessful ? 'body' : 'label'}
            color={sign === '+' ? 'accent' : isConfirmed ? 'default' : 'muted'}
            style={isUnsuccessful && styles.struckOut}
          >
            {sign + formatAmount(item.amount)}
          </Text>
        }
      >
        {status === 'pending' && (
          <Row style={styles.badge}>
            <Badge label={t('ledger.pending')} tone="gold" />
          </Row>
        )}
      </ListRow>
      {isItemized && <LedgerItemLines item={item} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  struckOut: { textDecorationLine: 'line-through' },
});
