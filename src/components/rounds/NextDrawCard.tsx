import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Card, Countdown, Icon, Row, Skeleton, Stack, Text } from '@/components/ui';
import { useGroupRounds } from '@/hooks/rounds/useGroupRounds';
import { formatDateTime, formatWeekdayDate } from '@/utils/dates';

import { RoundCollection } from './RoundCollection';

/** For members of a started group. It shows nothing after the last draw. */
export function NextDrawCard({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roundsQuery = useGroupRounds(group.id);
  if (!group.nextDraw) return null;

  const { drawAt, roundId, roundNumber } = group.nextDraw;
  const round = roundsQuery.data?.rounds[roundNumber - 1];

  return (
    <Card variant="gold" onPress={() => navigation.navigate('Draw', { roundId })}>
      <Row gap="sm">
        <Stack gap="none" isFlexible>
          <Text variant="label">{t('draw.timeline.roundDraw', { number: roundNumber })}</Text>
          <Text variant="caption" color="gold">
            {formatDateTime(t, drawAt, formatWeekdayDate)}
          </Text>
        </Stack>
        <Countdown
          target={drawAt}
          elapsedLabel={t('draw.drawing')}
          variant="title"
          color="gold"
          allowFontScaling={false}
        />
        <Icon name="chevron-forward" size={18} color="gold" />
      </Row>
      {round && <RoundCollection round={round} shareCount={group.totalShares} isOnTint />}
      {roundsQuery.isLoading && <Skeleton height={35} />}
    </Card>
  );
}
