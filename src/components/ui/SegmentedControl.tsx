import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  brandColors,
  createStyles,
  MAX_CHROME_FONT_SCALE,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `onBrand` sits in the green header, `plain` on the page or a card. */
  variant?: 'onBrand' | 'plain';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'onBrand',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isOnBrand = variant === 'onBrand';
  const selectedColor = isOnBrand ? 'onWhite' : 'onBrand';
  const unselectedColor = isOnBrand ? 'onBrandMuted' : 'neutral';

  return (
    <View role="tablist" style={[styles.track, isOnBrand && styles.brandTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && (isOnBrand ? styles.selectedOnBrand : styles.selected),
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? selectedColor : unselectedColor}
                align="center"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.subtle },
  brandTrack: { backgroundColor: brandColors.inset },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: MIN_TARGET_SIZE,
    padding: SEGMENT_INSET,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  selected: { backgroundColor: tones.primary.solid },
  selectedOnBrand: { backgroundColor: brandColors.white },
  label: { fontSize: 14, lineHeight: 20 },
}));
