import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, Sheet, TextField } from '@/components/ui';
import { formatAmount, parseAmount, type AmountErrorCode } from '@/utils/money';

export interface AmountRange {
  minAmount?: number;
  maxAmount?: number;
}

type AmountRangeText = Record<keyof AmountRange, string>;

type IssueKey = `errors.${AmountErrorCode}` | 'groups.filters.rangeReversed';

const FIELD_NAMES = ['minAmount', 'maxAmount'] as const;

/** Each issue's message is a resource key, so that it is translated when it is shown. */
function createRangeSchema(): z.ZodType<AmountRange, z.ZodTypeDef, AmountRangeText> {
  const optionalAmount = z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const result = parseAmount(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: `errors.${result.code}` });
    return z.NEVER;
  });

  return z
    .object({ minAmount: optionalAmount, maxAmount: optionalAmount })
    .refine(({ minAmount = 0, maxAmount = Infinity }) => !(minAmount > maxAmount), {
      path: ['maxAmount'],
      message: 'groups.filters.rangeReversed',
    });
}

function formatBound(santim: number | undefined): string {
  return santim === undefined ? '' : formatAmount(santim);
}

interface AmountRangeSheetProps {
  range: AmountRange;
  onChange: (range: AmountRange) => void;
  onClose: () => void;
}

export function AmountRangeSheet({
  range,
  onChange,
  onClose,
}: AmountRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<AmountRangeText, unknown, AmountRange>({
    resolver: zodResolver(createRangeSchema()),
    defaultValues: {
      minAmount: formatBound(range.minAmount),
      maxAmount: formatBound(range.maxAmount),
    },
  });

  function applyRange({ minAmount, maxAmount }: AmountRange): void {
    onChange({ minAmount, maxAmount });
    onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('groups.filters.amountTitle')}
      subtitle={t('groups.filters.amountHint')}
      footer={
        <>
          <Button label={t('common.actions.apply')} onPress={handleSubmit(applyRange)} />
          <Button
            label={t('groups.filters.anyAmount')}
            variant="text"
            isCompact
            onPress={() => applyRange({})}
          />
        </>
      }
    >
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`groups.filters.${name}`)}
              suffix={t('common.birr')}
              inputMode="decimal"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error && t(fieldState.error.message as IssueKey)}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
