import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { brandColors } from '@/theme';

const PIECE_COUNT = 36;
const FALL_DURATION_MS = 3_200;
const COLORS = [brandColors.gold, brandColors.mint, brandColors.gold, brandColors.sage];

interface Piece {
  /** Fractions of the window's width and height. */
  horizontalOffset: number;
  startOffset: number;
  turnCount: number;
}

function createPieces(): Piece[] {
  return Array.from({ length: PIECE_COUNT }, (_, index) => ({
    horizontalOffset: (index + Math.random()) / PIECE_COUNT,
    startOffset: 0.05 + 0.6 * Math.random(),
    turnCount: 6 * Math.random() - 3,
  }));
}

/** Diamonds like those of the woven band, which fall once across the screen. */
export function Confetti(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [pieces] = useState(createPieces);
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: FALL_DURATION_MS,
      easing: Easing.in(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  if (isMotionReduced) return null;

  function renderPiece(piece: Piece, index: number): ReactElement {
    const translateY = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [-piece.startOffset * height, (1.7 - piece.startOffset) * height],
    });
    const rotate = progress.interpolate({
      inputRange: [0, 1],
      outputRange: ['45deg', `${360 * piece.turnCount}deg`],
    });
    const style = {
      left: piece.horizontalOffset * width,
      backgroundColor: COLORS[index % COLORS.length],
      transform: [{ translateY }, { rotate }],
    };
    return <Animated.View key={index} style={[styles.piece, style]} />;
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {pieces.map(renderPiece)}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 10, borderRadius: 2 },
});
