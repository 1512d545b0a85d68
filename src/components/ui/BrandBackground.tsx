import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { brandColors } from '@/theme';

/** Fills its parent with deep green and a lighter center. Render it as the first child. */
export function BrandBackground(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="38%" r="60%" fx="50%" fy="38%">
            <Stop offset={0} stopColor={brandColors.green} />
            <Stop offset={1} stopColor={brandColors.deepGreen} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: brandColors.deepGreen, pointerEvents: 'none' },
});
