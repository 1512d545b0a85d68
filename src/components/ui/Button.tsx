import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  brandColors,
  MAX_CHROME_FONT_SCALE,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useTheme,
  type ForegroundColor,
  type Theme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'tinted' | 'gold' | 'danger' | 'dangerTinted' | 'text' | 'onBrand';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): [background: string | undefined, foreground: ForegroundColor] {
  switch (variant) {
    case 'text':
      return [undefined, isDisabled ? 'muted' : 'accent'];
    case 'onBrand':
      return [brandColors.raised, isDisabled ? 'onBrandMuted' : 'onBrand'];
  }
  if (isDisabled) return [colors.disabled, 'muted'];
  switch (variant) {
    case 'primary':
      return [tones.primary.solid, 'onBrand'];
    case 'tinted':
      return [tones.primary.tint, 'primary'];
    case 'gold':
      return [brandColors.gold, 'onGold'];
    case 'danger':
      return [brandColors.red, 'onBrand'];
    case 'dangerTinted':
      return [tones.danger.tint, 'danger'];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const [backgroundColor, color] = getButtonColors(theme, variant, isDisabled);
  const isHeaderAction = isCompact && variant === 'onBrand';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isHeaderAction && styles.pill,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={theme.foreground[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={isHeaderAction ? MAX_CHROME_FONT_SCALE : undefined}
        style={[styles.label, !isCompact && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  pill: { borderRadius: radius.pill },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
});
