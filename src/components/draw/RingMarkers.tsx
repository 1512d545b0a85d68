import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { brandColors } from '@/theme';
import { computeShareFrame, getShareAngle, type RingLayout } from '@/utils/ringLayout';

const SPIN_DURATION_MS = 4_500;
const SPIN_TURN_COUNT = 4;
const MARKER_PADDING = 14;
const MIN_WINNER_SIZE = 44;
const WINNER_HALO_WIDTH = 6;

interface MarkerProps {
  layout: RingLayout;
  winnerIndex: number;
}

/** Circles the ring, slows down and stops on the winner. */
export function SpinMarker({
  layout,
  winnerIndex,
  onFinish,
}: MarkerProps & { onFinish: () => void }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: SPIN_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && onFinish());
    return () => animation.stop();
  }, [onFinish, progress]);

  const finalAngle = SPIN_TURN_COUNT * 360 + getShareAngle(layout, winnerIndex);
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', `${finalAngle}deg`],
  });
  const frame = computeShareFrame(layout, 1, layout.nodeSize + MARKER_PADDING);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
      <View style={[styles.circle, styles.marker, frame]} />
    </Animated.View>
  );
}

export function WinnerMarker({
  layout,
  winnerIndex,
  isAnimated,
}: MarkerProps & { isAnimated: boolean }): ReactElement {
  const [scale] = useState(() => new Animated.Value(isAnimated ? 0.6 : 1));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  const size = Math.max(MIN_WINNER_SIZE, layout.nodeSize + 6) + 2 * WINNER_HALO_WIDTH;
  const frame = computeShareFrame(layout, winnerIndex, size);

  return (
    <Animated.View style={[styles.circle, styles.halo, frame, { transform: [{ scale }] }]}>
      <View style={styles.winner}>
        <Text variant="heading" weight="bold" color="onGold" allowFontScaling={false}>
          {winnerIndex}
        </Text>
      </View>
    </Animated.View>
  );
}

const GLOW = `0 0 22px ${brandColors.gold}88`;

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: 100, boxShadow: GLOW },
  marker: {
    borderWidth: 4,
    borderColor: brandColors.gold,
    backgroundColor: `${brandColors.gold}55`,
  },
  halo: { padding: WINNER_HALO_WIDTH, backgroundColor: `${brandColors.gold}66` },
  winner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 100,
    backgroundColor: brandColors.gold,
  },
});
