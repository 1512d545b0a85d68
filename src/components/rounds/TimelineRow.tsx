import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Share } from '@/api/generated/types.gen';
import type { VerifiedRound } from '@/api/verifiedRounds';
import { Badge, Row, Text, Touchable } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import type { Tone } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatCollection } from '@/utils/draws';
import { formatMemberName, joinDetails } from '@/utils/text';

import { TimelineEntry } from './TimelineEntry';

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
    <Touchable onPress={() => navigation.navigate('Draw', { roundId: round.id })}>
      <TimelineEntry roundNumber={round.number} tone={tone} isLast={isLast}>
        <Row gap="xs" align="flex-start" isWrapping>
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
      </TimelineEntry>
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

// The badge moves under the name when less than this width would be left for it.
const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 } });
