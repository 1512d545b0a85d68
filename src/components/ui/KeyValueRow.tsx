import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

const SHORT_LABEL_LENGTH = 6;

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ForegroundColor;
  /** A control after the value, such as a `CopyButton`. */
  trailing?: ReactNode;
}

export function KeyValueRow({
  label,
  value,
  valueColor,
  trailing,
}: KeyValueRowProps): ReactElement {
  return (
    <Row gap="xs">
      <Row accessible gap="none" isFlexible isWrapping justify="flex-end">
        <Text
          variant="caption"
          color="muted"
          style={[styles.label, label.length > SHORT_LABEL_LENGTH && styles.longLabel]}
        >
          {label}
        </Text>
        <Text variant="label" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      </Row>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, marginRight: spacing.md, fontSize: 14 },
  // The value moves to its own line when it would leave the label less than this width.
  longLabel: { flexBasis: 88 },
  value: { flexShrink: 1 },
  // The 44-point target overlaps the gaps around the row instead of widening them.
  trailing: { marginVertical: -6, marginRight: -10 },
});
