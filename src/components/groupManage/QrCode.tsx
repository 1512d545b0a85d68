import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors, radius } from '@/theme';
import { drawQrCode } from '@/utils/qrCode';

export const QR_CODE_SIZE = 208;

/** Dark on white in both color schemes, because not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, path } = useMemo(() => drawQrCode(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={brandColors.deepGreen} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: brandColors.white,
  },
});
