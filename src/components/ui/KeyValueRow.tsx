import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ForegroundColor;
  /** A control after the value, such as a `CopyButton`. */
  trailing?: ReactNode;
}

export function KeyValueRow({ label, value, valueColor, trailing }: KeyValueRowProps): ReactElement {
  return (
    <Row gap="xs">
      <Row accessible isFlexible justify="space-between">
        <Text variant="caption" color="muted" style={styles.label}>{label}</Text>
        <Text variant="label" color={valueColor} align="right" style={styles.value}>{value}</Text>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%', fontSize: 14 },
  value: { flex: 1 },
});
