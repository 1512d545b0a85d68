import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package root is a quarter of the size of its `v2` entry.
import { BarChart } from 'react-native-chart-kit';

import type { MonthlyAmount } from '@/api/generated/types.gen';
import { Card, SectionHeader } from '@/components/ui';
import { brandColors, fontFamilies, spacing, useTheme } from '@/theme';
import { formatMonth, formatShortMonth } from '@/utils/dates';
import { formatAmount, formatMoney, SANTIM_PER_BIRR } from '@/utils/money';

const CHART_HEIGHT = 168;
/** The width that BarChart gives a bar whose `barPercentage` is 1. */
const BASE_BAR_WIDTH = 32;
/** BarChart draws a value directly on its bar. */
const VALUE_LABEL_OFFSET = -4;

/** `12,900`, `125K` or `1.2M`: whole birr in at most six characters. */
function formatBarValue(t: TFunction, santim: number): string {
  const birr = Math.round(santim / SANTIM_PER_BIRR);
  if (birr < 100_000) return formatAmount(birr * SANTIM_PER_BIRR);
  if (birr < 999_500) return t('home.chart.thousands', { value: Math.round(birr / 1000) });
  return t('home.chart.millions', { value: Math.round(birr / 100_000) / 10 });
}

export function MonthlyChart({ months }: { months: MonthlyAmount[] }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, foreground, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const amounts = months.map(({ amount }) => amount);
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  if (total === 0) return null;

  const description = months
    .map(({ month, amount }) => `${formatMonth(t, month)} ${formatMoney(t, amount)}`)
    .join(', ');
  const barColors = months.map(
    (_, index) => () => (index === months.length - 1 ? tones.primary.solid : brandColors.sage),
  );

  return (
    <>
      <SectionHeader
        title={t('home.chart.title')}
        subtitle={t('home.chart.subtitle', { amount: formatMoney(t, total) })}
      />
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.frame}
        >
          {width > 0 && (
            <BarChart
              data={{
                labels: months.map(({ month }) => formatShortMonth(t, month)),
                datasets: [{ data: amounts, colors: barColors }],
              }}
              width={width}
              height={CHART_HEIGHT}
              yAxisLabel=""
              yAxisSuffix=""
              fromZero
              flatColor
              withCustomBarColorFromData
              showValuesOnTopOfBars
              showBarTops={false}
              withInnerLines={false}
              withHorizontalLabels={false}
              xLabelsOffset={-spacing.xs}
              style={styles.chart}
              chartConfig={{
                backgroundGradientFrom: colors.card,
                backgroundGradientTo: colors.card,
                color: () => foreground.default,
                labelColor: () => foreground.muted,
                // A bar of half its column's width is centered in the column.
                barPercentage: width / months.length / 2 / BASE_BAR_WIDTH,
                barRadius: 6,
                formatTopBarValue: (santim) => formatBarValue(t, santim),
                // The labels are not rotated, and react-native-svg has deprecated `origin`.
                propsForLabels: { fontFamily: fontFamilies.regular, origin: undefined },
                propsForTopLabels: { fontFamily: fontFamilies.semibold, dy: VALUE_LABEL_OFFSET },
              }}
            />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingVertical: spacing.md },
  frame: { height: CHART_HEIGHT },
  // BarChart reads `paddingRight` as the width of its value axis, which is hidden.
  chart: { paddingRight: 0 },
});
