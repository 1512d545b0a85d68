import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Share } from '@/api/generated/types.gen';
import type { VerifiedRound } from '@/api/verifiedRounds';
import { Badge, Row, Stack, Text, Tile, Touchable } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import { createStyles, spacing, type Tone } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatCollection } from '@/utils/draws';
import { formatMemberName, joinDetails } from '@/utils/text';

const TILE_SIZE = 36;

interface TimelineRowProps {
  round: VerifiedRound;
  winner: Share | undefined;
  isNext: boolean;
  isLast: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  round,
  winner,
  isNext,
  isLast,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useUserId();
  const isDrawn = round.status === 'drawn';
  const isUnderfunded = isDrawn && round.collectedAmount < round.potAmount;

  function describeRound(): [title: string, tone: Tone] {
    if (winner?.userId === userId) return [t('common.you'), 'info'];
    if (winner) return [formatMemberName(t, winner.displayName), 'primary'];
    if (isDrawn) return [t('draw.unknownWinner'), 'danger'];
    return isNext ? [t('draw.timeline.next'), 'gold'] : [t('draw.timeline.upcoming'), 'neutral'];
  }
  const [title, tone] = describeRound();
  const date = formatDate(t, round.drawAt);

  return (
    <Touchable
      onPress={() => navigation.navigate('Draw', { roundId: round.id })}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.lineAbove, round.number > 1 && styles.line]} />
        <Tile label={round.number} tone={tone} size={TILE_SIZE} isRound />
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </View>
      <Stack gap="none" isFlexible style={styles.details}>
        <Row gap="sm" align="flex-start">
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <VerificationBadge round={round} />
        </Row>
        <Text variant="caption" color="muted">
          {winner ? joinDetails(date, t('common.shareNumber', { number: winner.index })) : date}
        </Text>
        {(isDrawn || isNext || round.collectedAmount > 0) && (
          <Text variant="caption" color={isUnderfunded ? 'gold' : 'muted'}>
            {formatCollection(t, round)}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
});

function VerificationBadge({ round }: { round: VerifiedRound }): ReactElement | null {
  const { t } = useTranslation();
  const { mismatches, savedAt } = round.verification;
  if (mismatches.length > 0) {
    return <Badge label={t('draw.timeline.mismatch')} tone="danger" icon="warning" />;
  }
  if (round.status !== 'drawn') return null;
  return (
    <Badge label={t('draw.timeline.checked')} icon={savedAt ? 'shield-checkmark' : 'checkmark'} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { width: 2, backgroundColor: colors.divider },
  lineAbove: { height: spacing.md + 2 },
  lineBelow: { flex: 1 },
  details: { paddingVertical: spacing.md },
  title: { flex: 1 },
}));
