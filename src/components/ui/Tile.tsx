import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { brandColors, useTheme, type ForegroundColor, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  /** Initials or a number, shown when there is no `icon`. */
  label?: string | number;
  icon?: IconName;
  /** `highlight` is solid gold and `onBrand` sits on green. */
  tone?: Tone | 'highlight' | 'onBrand';
  isRound?: boolean;
  size?: number;
}

export function Tile({
  label,
  icon,
  tone = 'primary',
  isRound = false,
  size = 40,
}: TileProps): ReactElement {
  const { tones } = useTheme();
  const [backgroundColor, color]: [string, ForegroundColor] =
    tone === 'highlight'
      ? [brandColors.gold, 'onGold']
      : tone === 'onBrand'
        ? [brandColors.raised, 'onBrand']
        : [tones[tone].tint, tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };

  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text
          variant={size >= 56 ? 'title' : 'label'}
          weight="bold"
          color={color}
          allowFontScaling={false}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
