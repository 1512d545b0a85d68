import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoundDetail, RoundShare } from '@/api/generated/types.gen';
import { SectionListBody, Text } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';

import { ShareRow } from './ShareRow';

interface DrawShareListProps {
  round: RoundDetail;
  isRevealed: boolean;
  /** Receives the height of the list's viewport. */
  renderHeader: (viewportHeight: number) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The body of the draw screen: a header, then the eligible shares and the earlier winners. */
export function DrawShareList({
  round,
  isRevealed,
  renderHeader,
  onRefresh,
}: DrawShareListProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const [viewportHeight, setViewportHeight] = useState(0);
  const { eligibleShares, shares } = round;
  const earlierWinners = shares.filter(
    ({ id }) => !eligibleShares.some((share) => share.id === id),
  );
  const isAwaitingEarlierRounds = earlierWinners.length < round.number - 1;
  const eligibleTitle = t(isAwaitingEarlierRounds ? 'draw.shares.notWon' : 'draw.shares.eligible', {
    count: eligibleShares.length,
  });
  const sections = [
    { key: 'eligible', title: eligibleTitle, data: eligibleShares },
    { key: 'won', title: t('draw.shares.wonEarlier'), data: earlierWinners },
  ];

  return (
    <SectionListBody<RoundShare, { title: string }>
      isCard
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(share) => share.id}
      onRefresh={onRefresh}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      ListHeaderComponent={renderHeader(viewportHeight)}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="heading" color="onBrand">
          {section.title}
        </Text>
      )}
      renderItem={({ item: share }) => (
        <ShareRow
          share={share}
          shareAmount={round.shareAmount}
          isOwn={share.userId === userId}
          isWinner={isRevealed && share.id === round.winnerShareId}
        />
      )}
    />
  );
}
