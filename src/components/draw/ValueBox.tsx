import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CopyButton, Row, Stack, Text } from '@/components/ui';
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
      <Row gap="none">
        <Stack gap="none" isFlexible>
          <Text variant="caption" color="neutral">
            {label}
          </Text>
          <Text variant="caption" weight="semibold">
            {displayValue}
          </Text>
        </Stack>
        <CopyButton value={value} label={t('draw.values.copy', { label })} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: spacing.sm, paddingRight: 0 } });
