import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

/** With a longer value, the columns share the width by their content instead of equally. */
const MAX_COLUMN_VALUE_LENGTH = 12;

export interface Statistic {
  label: string;
  value: string;
}

interface StatisticsProps {
  items: Statistic[];
  /** `onBrand` and `card` sit in the green header; `plain` sits inside a card. */
  variant?: 'onBrand' | 'card' | 'plain';
}

/** Labelled figures side by side. Figures that do not fit move to another line. */
export function Statistics({ items, variant = 'onBrand' }: StatisticsProps): ReactElement {
  const isOnBrand = variant === 'onBrand';
  const align = variant === 'card' ? 'center' : 'left';
  const gapPercent = useIsSmallScreen() ? 5 : 2;
  const columnWidth = `${Math.floor(100 / items.length) - gapPercent}%` as const;
  const hasLongValue = items.some(({ value }) => value.length > MAX_COLUMN_VALUE_LENGTH);

  // The last column takes only the width that it needs, so that the row wraps as late as possible.
  function getItemStyle(index: number): ViewStyle {
    if (variant === 'card' || hasLongValue) return { flexGrow: 1 };
    return index < items.length - 1 ? { minWidth: columnWidth } : {};
  }

  const row = (
    <View style={styles.row}>
      {items.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.item, getItemStyle(index)]}>
          <Text variant="caption" color={isOnBrand ? 'onBrandMuted' : 'muted'} align={align}>
            {label}
          </Text>
          <Text variant="label" color={isOnBrand ? 'onBrand' : 'default'} align={align}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { maxWidth: '100%' },
  card: { paddingHorizontal: spacing.sm, paddingVertical: 10, borderWidth: 0 },
});
