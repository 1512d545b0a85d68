import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { brandColors, createStyles, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `gold` marks a draw, `brand` is deep green, `subtle` is an inset and `onBrand` sits on green. */
  variant?: 'plain' | 'gold' | 'brand' | 'subtle' | 'onBrand';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'plain',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between each two children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
}

/** One row's part of a `ListCard`, for virtualized lists, which cannot wrap their rows. */
export function ListCardItem({
  children,
  isFirst,
  isLast,
  hasDivider = true,
}: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, isDark }) => ({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  gold: { backgroundColor: tones.gold.tint, borderWidth: 1, borderColor: `${brandColors.gold}55` },
  brand: {
    backgroundColor: brandColors.deepGreen,
    borderWidth: isDark ? 1 : 0,
    borderColor: brandColors.green,
  },
  subtle: { backgroundColor: colors.subtle, padding: spacing.md, borderRadius: radius.control },
  onBrand: { backgroundColor: brandColors.raised, paddingVertical: spacing.md },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  item: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
