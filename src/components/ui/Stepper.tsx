import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';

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
  const isSmallScreen = useIsSmallScreen();

  // The screen reader's focus stays on the button, away from the value.
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  const hintText = hint ? (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;

  // A small screen has no room for the hint beside the buttons.
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Stack gap="none" isFlexible>
          <Text variant="label">{label}</Text>
          {!isSmallScreen && hintText}
        </Stack>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="title" align="center" aria-label={`${label}, ${value}`} style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
      {isSmallScreen && hintText}
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
