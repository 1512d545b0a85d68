import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatMoney } from '@/utils/money';

import { Text, type TextProps } from './Text';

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
  ...textProps
}: AmountProps): ReactElement {
  const { t } = useTranslation();
  const sign = isSigned && santim > 0 ? '+' : '';
  const hasSmallUnit = variant === 'display' && !isUnitHidden;
  const text = isUnitHidden || hasSmallUnit ? formatAmount(santim) : formatMoney(t, santim);

  return (
    <Text variant={variant} color={color} {...textProps}>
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
