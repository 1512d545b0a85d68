import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineEntry } from '@/components/rounds/TimelineEntry';
import { EmptyState, ListBody, ScrollBody, Text } from '@/components/ui';
import { formatDrawDate, hasGroupStarted } from '@/utils/groups';

import { FirstDrawCard } from './FirstDrawCard';
import type { GroupTabProps } from './OverviewTab';

/** The timeline of a group that has no rounds yet, or whose rounds the user may not see. */
export function PlannedTimeline({ group, onRefresh }: GroupTabProps): ReactElement {
  const { t } = useTranslation();

  if (group.status === 'cancelled' || hasGroupStarted(group)) {
    const message =
      group.status === 'cancelled'
        ? t('groupDetail.banners.cancelled')
        : t('groupDetail.timeline.membersOnly');
    return (
      <ScrollBody>
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('groupDetail.timeline.emptyTitle')}
          message={message}
        />
      </ScrollBody>
    );
  }

  return (
    <ListBody
      isCard
      hasDividers={false}
      data={group.schedule}
      keyExtractor={(round) => round.dueDate}
      onRefresh={onRefresh}
      ListHeaderComponent={<FirstDrawCard group={group} />}
      renderItem={({ item: round }) => (
        <TimelineEntry
          roundNumber={round.number}
          tone={round.number === 1 ? 'gold' : 'neutral'}
          isLast={round.number === group.schedule.length}
        >
          <Text variant="label">{t('groupDetail.timeline.upcoming')}</Text>
          <Text variant="caption" color="muted">
            {formatDrawDate(t, group, round.dueDate)}
          </Text>
        </TimelineEntry>
      )}
    />
  );
}
