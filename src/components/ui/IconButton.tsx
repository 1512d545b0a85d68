import type { ReactElement } from 'react';
import { View } from 'react-native';

import { brandColors, createStyles, MIN_TARGET_SIZE, spacing, type ForegroundColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

const ICON_COLORS = { plain: 'muted', tinted: 'primary', onBrand: 'onBrand' } satisfies Record<
  string,
  ForegroundColor
>;

export interface IconButtonProps {
  icon: IconName;
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onGold" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: tones.primary.tint },
  onBrand: { backgroundColor: brandColors.raised },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
    alignItems: 'center',
    backgroundColor: brandColors.gold,
  },
}));
