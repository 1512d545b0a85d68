import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Stack gap="none" isFlexible>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="title"
        align="center"
        aria-live="polite"
        aria-label={`${label}, ${value}`}
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
