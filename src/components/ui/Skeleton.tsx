import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, type DimensionValue } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { brandColors, radius, spacing, useTheme } from '@/theme';

import { Card, ListCard } from './Card';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  isOnBrand?: boolean;
}

/** A pulsing block that stands for text or a control that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  isOnBrand = false,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radius.control),
        backgroundColor: isOnBrand ? brandColors.raised : colors.disabled,
        opacity: phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] }),
      }}
    />
  );
}

/** The shape of a `ListCard` whose rows have a tile, two lines and a figure. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={40} height={40} />
          <Stack gap="sm" isFlexible>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={10} />
          </Stack>
          <Skeleton width={44} />
        </Row>
      ))}
    </ListCard>
  );
}

/** The shape of a `Card` of `KeyValueRow`s. */
export function KeyValueSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between" style={styles.pair}>
          <Skeleton width="25%" />
          <Skeleton width="40%" />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  pair: { paddingVertical: spacing.xs },
});
