import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/theme';

const BAR_HEIGHT = 8;
/** Above this count, gaps and minimum widths would overflow the bar. */
const MAX_SEPARATED_SEGMENT_COUNT = 12;

interface BarSegment {
  value: number;
  color: string;
}

function Bar({ segments }: { segments: BarSegment[] }): ReactElement {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
  const isSeparated = visibleSegments.length <= MAX_SEPARATED_SEGMENT_COUNT;

  return (
    <View style={[styles.bar, isSeparated && styles.separatedBar]}>
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[
            isSeparated && styles.separatedSegment,
            { flex: (100 * value) / total, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

interface SplitBarProps {
  segments: { value: number; tone: Tone }[];
  /** The part of the total that is drawn as an empty track. */
  remainder?: number;
}

/** Shows how a total divides. Decorative: the rows beside it carry the figures. */
export function SplitBar({ segments, remainder = 0 }: SplitBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const solidSegments = segments.map(({ value, tone }) => ({ value, color: tones[tone].solid }));
  return <Bar segments={[...solidSegments, { value: remainder, color: colors.disabled }]} />;
}

interface ProgressBarProps {
  value: number;
  total: number;
  accessibilityLabel: string;
  tone?: Tone;
  /** Uses the card color for the remainder, so that it shows on a tinted card. */
  isOnTint?: boolean;
}

export function ProgressBar({
  value,
  total,
  accessibilityLabel,
  tone = 'primary',
  isOnTint = false,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={total > 0 ? Math.round((100 * value) / total) : 0}
    >
      <Bar
        segments={[
          { value, color: tones[tone].solid },
          { value: total - value, color: isOnTint ? colors.card : tones[tone].tint },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  separatedBar: { gap: 3 },
  separatedSegment: { minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
