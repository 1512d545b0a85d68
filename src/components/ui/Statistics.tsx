import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';
import { COLUMN_GAP, useColumnLayout } from './useColumnLayout';

export interface Statistic {
  label: string;
  value: string;
}

interface StatisticsProps {
  items: Statistic[];
  /** `onBrand` and `card` sit in the green header; `plain` sits inside a card. */
  variant?: 'onBrand' | 'card' | 'plain';
}

/** Labelled figures side by side. If they do not fit, each takes a line, or half in a `card`. */
export function Statistics({ items, variant = 'onBrand' }: StatisticsProps): ReactElement {
  const { layout, measureRow, measureText } = useColumnLayout(items.length);
  const isOnBrand = variant === 'onBrand';
  const maxFontSizeMultiplier = variant === 'plain' ? undefined : MAX_CHROME_FONT_SCALE;

  function getItemStyle(index: number): StyleProp<ViewStyle> {
    if (variant === 'card') return [styles.centered, layout === 'stacked' && styles.halfLine];
    if (layout === 'stacked') return styles.line;
    if (index === items.length - 1) return styles.lastColumn;
    return [
      styles.column,
      layout === 'equal' ? { minWidth: `${100 / items.length}%` } : styles.fitted,
    ];
  }

  const row = (
    <View onLayout={measureRow} style={[styles.row, layout === 'stacked' && styles.wrapping]}>
      {items.map(({ label, value }, index) => (
        <View key={index} accessible style={getItemStyle(index)}>
          <Text
            variant="caption"
            color={isOnBrand ? 'onBrandMuted' : 'muted'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            onLayout={(event) => measureText(event, index, 'label')}
          >
            {label}
          </Text>
          <Text
            variant="label"
            color={isOnBrand ? 'onBrand' : 'default'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            onLayout={(event) => measureText(event, index, 'value')}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );

  if (variant === 'plain') return row;
  return isOnBrand ? <Card variant="onBrand">{row}</Card> : <Card style={styles.card}>{row}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', rowGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  column: { alignItems: 'flex-start', paddingRight: COLUMN_GAP },
  lastColumn: { alignItems: 'flex-start' },
  fitted: { flexGrow: 1 },
  centered: { flexGrow: 1, alignItems: 'center' },
  halfLine: { width: '50%' },
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  card: { paddingHorizontal: spacing.sm, paddingVertical: 10, borderWidth: 0 },
});
