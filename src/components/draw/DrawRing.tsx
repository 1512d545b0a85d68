import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RoundDetail, Share } from '@/api/generated/types.gen';
import { Row, Stack, Text } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import type { DrawPhaseState } from '@/hooks/rounds/useDrawPhase';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme';
import { computeRingLayout } from '@/utils/ringLayout';

import { SpinMarker, WinnerMarker } from './RingMarkers';
import { nodeStyles, RingNodes, type NodeKind } from './RingNodes';

const MAX_RING_SIZE = 340;
const CENTER_WIDTH_RATIO = 0.54;
const LEGEND_KINDS: NodeKind[] = ['own', 'eligible', 'won'];

interface DrawRingProps {
  round: RoundDetail;
  winner: Share | undefined;
  drawPhase: DrawPhaseState;
  /** Shown in the center. */
  children: ReactNode;
}

export function useRingSize(): number {
  return Math.min(MAX_RING_SIZE, useWindowDimensions().width - 2 * spacing.sm);
}

/** Screen readers skip the nodes: the lists below the ring name the same shares. */
export function DrawRing({ round, winner, drawPhase, children }: DrawRingProps): ReactElement {
  const userId = useUserId();
  const isMotionReduced = useReducedMotion();
  const size = useRingSize();
  const shareCount = round.shares.length;
  const layout = useMemo(() => computeRingLayout(shareCount, size), [shareCount, size]);
  const { phase, isWatched, finishSpin } = drawPhase;

  return (
    <Stack gap="none" align="center">
      <View style={[styles.ring, { width: size, height: size }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <RingNodes
            layout={layout}
            shares={round.shares}
            eligibleShares={round.eligibleShares}
            userId={userId}
            isDimmed={phase === 'revealed'}
          />
          {winner && phase === 'spinning' && (
            <SpinMarker layout={layout} winnerIndex={winner.index} onFinish={finishSpin} />
          )}
          {winner && phase === 'revealed' && (
            <WinnerMarker
              layout={layout}
              winnerIndex={winner.index}
              isAnimated={isWatched && !isMotionReduced}
            />
          )}
        </View>
        <View style={{ width: size * CENTER_WIDTH_RATIO }}>{children}</View>
      </View>
      {phase !== 'revealed' && <RingLegend />}
    </Stack>
  );
}

function RingLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden isWrapping justify="center" style={styles.legend}>
      {LEGEND_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <View style={[styles.swatch, nodeStyles[kind]]} />
          <Text
            variant="caption"
            color="onBrandMuted"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t(`draw.legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  legend: { rowGap: 0 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
});
