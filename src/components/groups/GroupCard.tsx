import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import {
  Card,
  Countdown,
  Divider,
  Icon,
  Row,
  Skeleton,
  Stack,
  Statistics,
  Text,
  type Statistic,
} from '@/components/ui';
import { formatDateTime, formatRelativeDay, formatShortDate } from '@/utils/dates';
import { hasGroupStarted } from '@/utils/groups';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { GroupProgress } from './GroupProgress';
import { GroupStatusBadge, VerifiedBadge } from './GroupStatusBadge';
import { GroupTile } from './GroupTile';

const LONG_NAME_LENGTH = 20;

function buildStatistics(t: TFunction, group: Group): Statistic[] {
  const pot = { label: t('groups.terms.pot'), value: formatMoney(t, group.potAmount) };
  if (group.myDues) {
    const { overdueAmount, nextDueAmount, nextDueDate } = group.myDues;
    const isOverdue = overdueAmount > 0;
    return [
      {
        label: t(isOverdue ? 'groups.card.overdue' : 'groups.card.nextDue'),
        value: formatMoney(t, isOverdue ? overdueAmount : nextDueAmount),
      },
      {
        label: t(isOverdue ? 'groups.card.overdueSince' : 'groups.card.dueOn'),
        value: formatRelativeDay(t, nextDueDate),
      },
      pot,
    ];
  }

  const perShare = { label: t('groups.terms.perShare'), value: formatMoney(t, group.shareAmount) };
  if (group.status === 'cancelled') return [perShare, pot];
  return hasGroupStarted(group)
    ? [
        perShare,
        pot,
        { label: t('groups.terms.lastRound'), value: formatShortDate(t, group.endDate) },
      ]
    : [
        perShare,
        pot,
        { label: t('groups.card.starts'), value: formatShortDate(t, group.startDate) },
      ];
}

interface GroupCardProps {
  group: Group;
  onPress?: () => void;
}

export function GroupCard({ group, onPress }: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { myMembership, nextDraw } = group;

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <GroupTile name={group.name} cycle={group.cycle} />
        <Row isFlexible isWrapping gap="xs" justify="space-between">
          <Stack
            gap="none"
            style={[styles.titles, group.name.length > LONG_NAME_LENGTH && styles.longTitles]}
          >
            <Text variant="label">{group.name}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                t(`common.cycles.${group.cycle}`),
                myMembership
                  ? t('common.shareCount', { count: myMembership.shares })
                  : t('common.roundCount', { count: group.totalShares }),
              )}
            </Text>
          </Stack>
          <View>
            {group.verified && !myMembership ? (
              <VerifiedBadge />
            ) : (
              <GroupStatusBadge group={group} />
            )}
          </View>
        </Row>
      </Row>
      <Statistics variant="plain" items={buildStatistics(t, group)} />
      {group.status !== 'cancelled' && <GroupProgress group={group} />}
      {nextDraw && (
        <>
          <Divider />
          <Row gap="sm">
            <Icon name="trophy" size={16} color="gold" />
            <Text variant="caption" color="muted" style={styles.drawDate}>
              {t('groups.card.nextDraw', {
                time: formatDateTime(t, nextDraw.drawAt, formatRelativeDay),
              })}
            </Text>
            <Countdown target={nextDraw.drawAt} variant="label" color="gold" />
          </Row>
        </>
      )}
    </Card>
  );
}

export function GroupCardSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <Stack>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={40} height={40} />
            <Stack gap="sm" isFlexible>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={10} />
            </Stack>
          </Row>
          <Row justify="space-between">
            <Skeleton width="28%" height={36} />
            <Skeleton width="28%" height={36} />
            <Skeleton width="28%" height={36} />
          </Row>
          <Skeleton height={8} />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The badge moves under the titles rather than make them wrap. A long name wraps beside it.
  titles: { flexGrow: 1, flexShrink: 1 },
  longTitles: { flexBasis: 144 },
  drawDate: { flex: 1 },
});
