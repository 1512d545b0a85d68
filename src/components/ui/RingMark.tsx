import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { buildRingMarkCircles, RING_MARK_SIZE } from '@/theme/ringMark';

interface RingMarkProps {
  size?: number;
  /** Shown in the center of the ring. */
  children?: ReactNode;
}

/** The mark of Zur, for green surfaces. */
export function RingMark({ size = RING_MARK_SIZE, children }: RingMarkProps): ReactElement {
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_MARK_SIZE} ${RING_MARK_SIZE}`}>
          {buildRingMarkCircles().map((circle, index) => (
            <Circle key={index} {...circle} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
