import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListBody, ListRow, ScrollBody, Tile } from '@/components/ui';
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
      data={group.schedule}
      keyExtractor={(round) => round.dueDate}
      onRefresh={onRefresh}
      ListHeaderComponent={<FirstDrawCard group={group} />}
      renderItem={({ item: round }) => (
        <ListRow
          leading={
            <Tile
              label={round.number}
              tone={round.number === 1 ? 'gold' : 'neutral'}
              size={36}
              isRound
            />
          }
          title={t('groupDetail.timeline.upcoming')}
          subtitle={formatDrawDate(t, group, round.dueDate)}
        />
      )}
    />
  );
}
