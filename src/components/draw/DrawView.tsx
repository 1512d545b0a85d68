import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VerifiedRoundDetail } from '@/api/verifiedRounds';
import { Button, Header, IconButton, QueryNotice, Screen, type QueryState } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import { useDrawPhase } from '@/hooks/rounds/useDrawPhase';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerClock } from '@/hooks/useServerClock';
import { useAdapters } from '@/platform/AdaptersContext';
import { formatDate } from '@/utils/dates';
import { findWinner, formatDrawResult, formatDrawValues } from '@/utils/draws';
import { joinDetails } from '@/utils/text';

import { CheckSheet } from './CheckSheet';
import { Confetti } from './Confetti';
import { DrawShareList } from './DrawShareList';
import { DrawSummary } from './DrawSummary';

/** From this long before the draw, the header says "Live". */
const LIVE_WINDOW_MS = 3_600_000;

interface DrawViewProps {
  round: VerifiedRoundDetail;
  query: QueryState<VerifiedRoundDetail>;
  onBack: () => void;
}

/** The draw screen once its round is loaded. */
export function DrawView({ round, query, onBack }: DrawViewProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, share } = useAdapters();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isNear = useServerClock((now) => Date.parse(round.drawAt) - now < LIVE_WINDOW_MS);
  const [isCheckSheetVisible, setIsCheckSheetVisible] = useState(false);

  const winner = findWinner(round, round.shares);
  const hasMismatch = round.verification.mismatches.length > 0;
  // A result that fails verification is shown to its winner as it is to everyone else.
  const isOwnWin = winner?.userId === userId && !hasMismatch;
  const drawPhase = useDrawPhase(round.status === 'drawn', winner !== undefined);
  const { phase, isWatched, replaySpin } = drawPhase;
  const isRevealed = phase === 'revealed';
  const isCelebrated = isOwnWin && (isWatched || round.payout?.status !== 'confirmed');
  const resultText = formatDrawResult(t, round, winner, hasMismatch);

  const isLiveResult = isRevealed && isWatched;
  const spokenResult = isOwnWin ? `${t('draw.youWon')} ${resultText}` : resultText;
  useAnnouncement(isLiveResult ? spokenResult : null);
  useEffect(() => {
    if (!isLiveResult) return;
    if (hasMismatch) haptics.notifyError();
    else haptics.notifySuccess();
  }, [haptics, hasMismatch, isLiveResult]);

  function shareResult(): void {
    void share.shareText(`${resultText}\n\n${formatDrawValues(t, round, round.verification)}`);
  }

  const subtitle = joinDetails(
    t('draw.roundOf', { number: round.number, total: round.shares.length }),
    !isRevealed && isNear && isOnline ? t('draw.live') : formatDate(t, round.drawAt),
  );
  const replayButton = isRevealed && replaySpin && (
    <IconButton icon="play" variant="onBrand" label={t('draw.replay')} onPress={replaySpin} />
  );
  const shareButton = isRevealed && (
    <Button
      label={t(hasMismatch ? 'draw.shareWarning' : 'draw.shareResult')}
      icon="share-social-outline"
      variant="gold"
      onPress={shareResult}
    />
  );

  return (
    <Screen
      isBrand
      header={
        <Header
          isTransparent
          title={round.groupName}
          subtitle={subtitle}
          onBack={onBack}
          actions={replayButton}
        />
      }
      footer={shareButton}
    >
      <QueryNotice query={query} />
      <DrawShareList
        // The result resets the list, which brings the ring into view for the animation.
        key={round.seed}
        round={round}
        isRevealed={isRevealed}
        onRefresh={query.refetch}
        renderHeader={(viewportHeight) => (
          <DrawSummary
            viewportHeight={viewportHeight}
            round={round}
            winner={winner}
            isOwnWin={isOwnWin}
            drawPhase={drawPhase}
            onExplain={() => setIsCheckSheetVisible(true)}
          />
        )}
      />

      {isRevealed && isCelebrated && <Confetti />}
      <CheckSheet
        round={round}
        isVisible={isCheckSheetVisible}
        onClose={() => setIsCheckSheetVisible(false)}
      />
    </Screen>
  );
}
