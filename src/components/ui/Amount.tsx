import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CHROME_FONT_SCALE } from '@/theme';
import { formatAmount, formatMoney } from '@/utils/money';

import { Text, type TextProps } from './Text';

/** A longer display amount is smaller and scales less, so that it fits 320 points. */
const MAX_DISPLAY_LENGTH = 10;
const LONG_DISPLAY_STYLE = { fontSize: 28, lineHeight: 36 };

interface AmountProps extends Omit<TextProps, 'children'> {
  santim: number;
  /** Omits "birr" where a column or label already implies it. */
  isUnitHidden?: boolean;
  /** Writes "+" before a positive amount. */
  isSigned?: boolean;
}

export function Amount({
  santim,
  isUnitHidden = false,
  isSigned = false,
  variant = 'label',
  color,
  style,
  ...textProps
}: AmountProps): ReactElement {
  const { t } = useTranslation();
  const sign = isSigned && santim > 0 ? '+' : '';
  const hasSmallUnit = variant === 'display' && !isUnitHidden;
  const text = isUnitHidden || hasSmallUnit ? formatAmount(santim) : formatMoney(t, santim);
  const isLongDisplay = variant === 'display' && text.length > MAX_DISPLAY_LENGTH;

  return (
    <Text
      variant={variant}
      color={color}
      maxFontSizeMultiplier={isLongDisplay ? MAX_CHROME_FONT_SCALE : undefined}
      style={[isLongDisplay && LONG_DISPLAY_STYLE, style]}
      {...textProps}
    >
      {sign + text}
      {hasSmallUnit && ' '}
      {hasSmallUnit && (
        // A nested line height would replace the display line height on Android.
        <Text
          variant="heading"
          color={color === 'onBrand' ? 'onBrandMuted' : 'muted'}
          style={{ lineHeight: undefined }}
        >
          {t('common.birr')}
        </Text>
      )}
    </Text>
  );
}
