import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CopyButton, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ValueBoxProps {
  label: string;
  value: string;
  /** The value as it is shown, if that differs from what is copied. */
  displayValue?: string;
}

export function ValueBox({ label, value, displayValue = value }: ValueBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="subtle" style={styles.box}>
      <Row gap="none" align="flex-start">
        <Text variant="caption" color="neutral" style={styles.label}>
          {label}
        </Text>
        <View style={styles.button}>
          <CopyButton value={value} label={t('draw.values.copy', { label })} />
        </View>
      </Row>
      <Text variant="caption" weight="semibold">
        {displayValue}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingVertical: spacing.sm },
  label: { flex: 1 },
  // The 44-point target overlaps the box's padding, which leaves the value the whole width.
  button: { margin: -spacing.md, marginTop: -10, marginLeft: 0 },
});
