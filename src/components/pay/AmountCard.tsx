import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { GroupBalance } from '@/api/generated/types.gen';
import { Card, Chip, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { brandColors, createStyles, fontFamilies, spacing, useTheme } from '@/theme';
import { formatAmount } from '@/utils/money';

const MAX_TEXT_LENGTH = 24;
/** Longer amounts use the smaller size, so that they fit a 320-point screen. */
const MAX_LARGE_TEXT_LENGTH = 7;
const MAX_FONT_SCALE = 1.15;
/** As many as fit on one line. */
const MAX_SHORTCUT_COUNT = 2;

const SHORTCUTS = [
  ['overdue', 'overdueAmount'],
  ['dueNow', 'dueNowAmount'],
  ['everything', 'outstandingAmount'],
] as const;

interface AmountCardProps {
  text: string;
  onChangeText: (text: string) => void;
  balances: readonly GroupBalance[];
  error: string | null;
}

export function AmountCard({ text, onChangeText, balances, error }: AmountCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { foreground } = useTheme();
  useAnnouncement(error);
  const placeholder = formatAmount(0);
  const digitStyle = [
    styles.digits,
    text.length > MAX_LARGE_TEXT_LENGTH && styles.smallDigits,
    error !== null && styles.invalidDigits,
  ];

  const shortcuts = SHORTCUTS.map(([name, field]) => ({
    name,
    amount: balances.reduce((sum, balance) => sum + balance[field], 0),
  }))
    .filter(({ amount }, index, all) => amount > (all[index - 1]?.amount ?? 0))
    .slice(0, MAX_SHORTCUT_COUNT);

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="muted" align="center">
        {t('pay.amount.label')}
      </Text>
      <Row gap="xs" justify="center">
        <View style={[styles.inputFrame, error !== null && styles.invalidFrame]}>
          {/* An input does not take the width of its text on every platform. This copy does. */}
          <Text
            aria-hidden
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[digitStyle, styles.sizer]}
          >
            {text || placeholder}
          </Text>
          <TextInput
            aria-label={t('pay.amount.label')}
            value={text}
            onChangeText={onChangeText}
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholder={placeholder}
            placeholderTextColor={foreground.muted}
            cursorColor={foreground.highlight}
            style={[digitStyle, styles.input]}
          />
        </View>
        <Text variant="heading" color="muted">
          {t('common.birr')}
        </Text>
      </Row>
      {error !== null && (
        <Text role="alert" variant="caption" color="danger" align="center">
          {error}
        </Text>
      )}
      <Row gap="sm" justify="center" isWrapping>
        {shortcuts.map(({ name, amount }) => (
          <Chip
            key={name}
            label={t(`pay.amount.${name}`, { amount: formatAmount(amount) })}
            onPress={() => onChangeText(formatAmount(amount))}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ foreground }) => ({
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 10 },
  inputFrame: {
    flexShrink: 1,
    minWidth: 88,
    height: 56,
    marginBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: brandColors.gold,
  },
  invalidFrame: { borderBottomColor: foreground.danger },
  digits: { fontFamily: fontFamilies.bold, fontSize: 44, color: foreground.accent },
  smallDigits: { fontSize: 26 },
  invalidDigits: { color: foreground.danger },
  sizer: { opacity: 0, paddingHorizontal: spacing.sm },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'center',
    includeFontPadding: false,
    outlineWidth: 0,
  },
}));
