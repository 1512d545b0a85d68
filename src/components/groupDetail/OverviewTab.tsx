import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDetail } from '@/api/generated/types.gen';
import { GroupTerms } from '@/components/groups/GroupTerms';
import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { NextDrawCard } from '@/components/rounds/NextDrawCard';
import {
  Amount,
  ListBody,
  ListRow,
  ListSkeleton,
  SectionHeader,
  Skeleton,
  Tile,
} from '@/components/ui';
import { formatWeekdayDate } from '@/utils/dates';
import { hasGroupStarted, isActiveMember } from '@/utils/groups';

import { AboutCard } from './AboutCard';
import { FirstDrawCard } from './FirstDrawCard';
import { GroupStatusBanner } from './GroupStatusBanner';
import { MyContributionCard } from './MyContributionCard';

const COLLAPSED_ROUND_COUNT = 4;

export interface GroupTabProps {
  group: GroupDetail;
  onRefresh: () => Promise<unknown>;
}

export function OverviewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={104} />
      <Skeleton width="30%" height={20} />
      <ListSkeleton rowCount={1} />
      <Skeleton width="30%" height={20} />
      <ListSkeleton />
    </>
  );
}

export function OverviewTab({ group, onRefresh }: GroupTabProps): ReactElement {
  const { t } = useTranslation();
  const [isScheduleExpanded, setIsScheduleExpanded] = useState(false);
  const isCancelled = group.status === 'cancelled';
  const myShareCount = isActiveMember(group) ? group.myMembership?.shares : undefined;

  const schedule = isCancelled ? [] : group.schedule;
  const rounds = isScheduleExpanded
    ? schedule
    : schedule
        .slice(0, group.drawnRoundCount + COLLAPSED_ROUND_COUNT)
        .slice(-COLLAPSED_ROUND_COUNT);
  const expandAction = {
    label: t('common.actions.seeAll'),
    onPress: () => setIsScheduleExpanded(true),
  };

  const summary = (
    <>
      <GroupStatusBanner group={group} />
      {group.status === 'active' && isActiveMember(group) && <NextDrawCard group={group} />}
      {!hasGroupStarted(group) && !isCancelled && <FirstDrawCard group={group} />}
      {group.myMembership && !isCancelled && group.status !== 'completed' && (
        <NotificationPermissionCard />
      )}
      {myShareCount !== undefined && !isCancelled && (
        <>
          <SectionHeader title={t('groupDetail.overview.myContribution')} />
          <MyContributionCard group={group} shareCount={myShareCount} />
        </>
      )}
      <SectionHeader title={t('groupDetail.overview.about')} />
      <AboutCard group={group} />
      <SectionHeader title={t('groupDetail.overview.terms')} />
      <GroupTerms group={group} />
      {schedule.length > 0 && (
        <SectionHeader
          title={t('groupDetail.overview.schedule')}
          subtitle={
            myShareCount
              ? t('groupDetail.overview.scheduleForMe', { count: myShareCount })
              : t('groups.terms.perShare')
          }
          action={rounds.length < schedule.length ? expandAction : undefined}
        />
      )}
    </>
  );

  return (
    <ListBody
      isCard
      data={rounds}
      keyExtractor={(round) => round.dueDate}
      onRefresh={onRefresh}
      ListHeaderComponent={summary}
      renderItem={({ item: round }) => (
        <ListRow
          leading={
            <Tile
              label={round.number}
              tone={round.number === group.nextDraw?.roundNumber ? 'gold' : 'neutral'}
              size={32}
              isRound
            />
          }
          title={formatWeekdayDate(t, round.dueDate)}
          trailing={<Amount santim={group.shareAmount * (myShareCount ?? 1)} />}
        />
      )}
    />
  );
}
