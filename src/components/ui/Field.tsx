import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);

  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row accessible role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="caption" color="danger" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ error: { flex: 1 } });
