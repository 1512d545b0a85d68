import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type ForegroundColor } from '@/theme';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONG_TITLE_LENGTH = 30;

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityLabel'
> {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Stacked and aligned to the right, such as an amount above a badge. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <Stack
          gap="none"
          style={[styles.titles, title.length > LONG_TITLE_LENGTH && styles.longTitles]}
        >
          <Text variant="label" color={isDisabled ? 'muted' : titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // `trailing` moves to its own line when it would leave the titles less than this width.
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  longTitles: { flexBasis: 144 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
