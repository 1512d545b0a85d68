import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import type { GroupRounds } from '@/api/verifiedRounds';
import { Banner, ListBody, ListSkeleton, QueryView, Skeleton } from '@/components/ui';
import { useGroupRounds } from '@/hooks/rounds/useGroupRounds';
import { findNextRound, findWinner } from '@/utils/draws';

import { NextDrawCard } from './NextDrawCard';
import { TimelineRow } from './TimelineRow';

/** The Timeline tab of a started group, for its members. */
export function RoundTimeline({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const roundsQuery = useGroupRounds(group.id);

  function renderRounds({ rounds, shares }: GroupRounds): ReactElement {
    const nextRound = findNextRound(rounds);
    const hasMismatch = rounds.some(({ verification }) => verification.mismatches.length > 0);
    const header = (
      <>
        {hasMismatch && (
          <Banner
            tone="danger"
            icon="warning"
            title={t('draw.timeline.mismatchTitle')}
            message={t('draw.timeline.mismatchMessage')}
          />
        )}
        {nextRound ? (
          <NextDrawCard group={group} />
        ) : (
          <Banner tone="primary" message={t('groupDetail.banners.completed')} />
        )}
      </>
    );

    return (
      <ListBody
        isCard
        hasDividers={false}
        data={rounds}
        keyExtractor={(round) => round.id}
        onRefresh={roundsQuery.refetch}
        ListHeaderComponent={header}
        renderItem={({ item: round }) => (
          <TimelineRow
            round={round}
            winner={findWinner(round, shares)}
            isNext={round === nextRound}
            isLast={round.number === rounds.length}
          />
        )}
      />
    );
  }

  const skeleton = (
    <>
      <Skeleton height={120} />
      <ListSkeleton rowCount={5} />
    </>
  );
  return (
    <QueryView query={roundsQuery} skeleton={skeleton}>
      {renderRounds}
    </QueryView>
  );
}
