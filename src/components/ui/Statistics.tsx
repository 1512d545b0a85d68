import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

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
  const minWidth = `${Math.floor(96 / items.length) - (variant === 'card' ? 8 : 2)}%` as const;

  const row = (
    <View style={styles.row}>
      {items.map(({ label, value }) => (
        <View key={label} accessible style={[styles.item, { minWidth }]}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  item: { flexGrow: 1, maxWidth: '100%' },
  card: { paddingHorizontal: spacing.sm, paddingVertical: 10, borderWidth: 0 },
});
