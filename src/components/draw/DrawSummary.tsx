import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Share } from '@/api/generated/types.gen';
import type { VerifiedRoundDetail } from '@/api/verifiedRounds';
import { RoundCollection } from '@/components/rounds/RoundCollection';
import { Banner, Card, Stack } from '@/components/ui';
import type { DrawPhaseState } from '@/hooks/rounds/useDrawPhase';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

import { DrawRing } from './DrawRing';
import { FoldSection } from './FoldSection';
import { CountdownCenter, StatusCenter, WinnerCenter } from './RingCenter';
import { SealCard } from './SealCard';
import { MismatchWarning, VerificationCard } from './VerificationCard';
import { WinnerCard } from './WinnerCard';

/** The margin above the summary, and the gap before the next card. */
const FOLD_MARGINS = 2 * spacing.md;

interface DrawSummaryProps {
  round: VerifiedRoundDetail;
  winner: Share | undefined;
  isOwnWin: boolean;
  drawPhase: DrawPhaseState;
  viewportHeight: number;
  onExplain: () => void;
}

/** The ring and the cards under it. A mismatch goes above the ring, in every phase. */
export function DrawSummary({
  round,
  winner,
  isOwnWin,
  drawPhase,
  viewportHeight,
  onExplain,
}: DrawSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { phase } = drawPhase;
  const { potAmount, seed, verification } = round;
  const hasMismatch = verification.mismatches.length > 0;

  function renderCenter(): ReactElement {
    if (phase === 'waiting') return <CountdownCenter round={round} />;
    if (phase === 'spinning')
      return <StatusCenter label={t('draw.drawing')} potAmount={potAmount} />;
    if (!winner) return <StatusCenter label={t('draw.unknownWinner')} potAmount={potAmount} />;
    return (
      <WinnerCenter
        winner={winner}
        isOwnWin={isOwnWin}
        potAmount={potAmount}
        hasMismatch={hasMismatch}
      />
    );
  }

  const isRevealed = phase === 'revealed';
  const hasWinnerCard = isRevealed && isOwnWin;
  const foldHeight = isRevealed ? Math.max(0, viewportHeight - FOLD_MARGINS) : 0;
  const checkCard =
    isRevealed && winner && seed !== null && !hasMismatch ? (
      <VerificationCard
        verification={verification}
        seed={seed}
        winnerIndex={winner.index}
        onExplain={onExplain}
      />
    ) : (
      <SealCard verification={verification} onExplain={onExplain} />
    );

  return (
    <Stack style={styles.summary}>
      <FoldSection foldHeight={foldHeight}>
        <FoldSection foldHeight={foldHeight}>
          {hasMismatch && <MismatchWarning verification={verification} onExplain={onExplain} />}
          <DrawRing round={round} winner={winner} drawPhase={drawPhase}>
            {renderCenter()}
          </DrawRing>
        </FoldSection>
        {phase === 'waiting' && !isOnline && (
          <Banner tone="gold" icon="cloud-offline-outline" message={t('draw.offline')} />
        )}
        {hasWinnerCard ? <WinnerCard round={round} /> : checkCard}
      </FoldSection>
      {hasWinnerCard && checkCard}
      <Card>
        <RoundCollection round={round} shareCount={round.shares.length} />
      </Card>
    </Stack>
  );
}

// The transparent header already ends in a margin.
const styles = StyleSheet.create({ summary: { marginTop: -spacing.xs } });
