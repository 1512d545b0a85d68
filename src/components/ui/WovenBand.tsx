import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/theme';

const BAND_HEIGHT = 10;
const PATTERN_WIDTH = 28;

function buildDiamondPath(width: number, offset: number): string {
  return Array.from(
    { length: Math.ceil(width / PATTERN_WIDTH) },
    (_, index) => `M${offset + index * PATTERN_WIDTH} 5l4.5 -3.5l4.5 3.5l-4.5 3.5z`,
  ).join('');
}

/** The band of gold and sage diamonds that ends a green surface. */
export function WovenBand(): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.band}>
      <Svg width={width} height={BAND_HEIGHT}>
        <Path d={buildDiamondPath(width, 1)} fill={brandColors.gold} />
        <Path d={buildDiamondPath(width, 1 + PATTERN_WIDTH / 2)} fill={brandColors.sage} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: BAND_HEIGHT, overflow: 'hidden', backgroundColor: brandColors.deepGreen },
});
