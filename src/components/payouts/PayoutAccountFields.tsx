import type { ComponentProps, ReactElement } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PayoutAccountKind } from '@/api/generated/types.gen';
import { Chip, ChipRow, SegmentedControl, TextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { PAYOUT_ACCOUNT_LIMITS, type PayoutAccountValues } from '@/utils/payoutAccountSchema';

const KINDS = ['wallet', 'bank'] as const;
const SUGGESTED_PROVIDERS = {
  wallet: ['telebirr', 'cbeBirr', 'mPesa'],
  bank: ['commercial', 'awash', 'abyssinia', 'dashen'],
} as const;

interface PayoutAccountFieldsProps {
  form: UseFormReturn<PayoutAccountValues>;
}

export function PayoutAccountFields({ form }: PayoutAccountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [kind, providerName] = useWatch({ control: form.control, name: ['kind', 'providerName'] });
  const providerNames = SUGGESTED_PROVIDERS[kind].map((key) =>
    t(`payouts.account.providers.${key}`),
  );

  function changeKind(nextKind: PayoutAccountKind): void {
    form.setValue('kind', nextKind);
    // A suggestion belongs to its kind. Typed text stays.
    if (providerNames.some((name) => name === providerName)) form.resetField('providerName');
    form.clearErrors();
  }

  return (
    <>
      <SegmentedControl
        variant="plain"
        options={KINDS.map((value) => ({ value, label: t(`payouts.account.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <AccountField
        form={form}
        name="providerName"
        label={t(`payouts.account.providerLabels.${kind}`)}
        placeholder={t('payouts.account.providerPlaceholder')}
        autoCapitalize="words"
      />
      <ChipRow>
        {providerNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === providerName}
            onPress={() =>
              form.setValue('providerName', name, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <AccountField
        form={form}
        name="accountNumber"
        label={t(`payouts.account.numberLabels.${kind}`)}
        placeholder={t(`payouts.account.numberPlaceholders.${kind}`)}
        inputMode={kind === 'wallet' ? 'tel' : 'numeric'}
      />
      <AccountField
        form={form}
        name="holderName"
        label={t('payouts.account.holderLabel')}
        hint={t('payouts.account.holderHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
    </>
  );
}

type AccountFieldProps = PayoutAccountFieldsProps &
  ComponentProps<typeof TextField> & { name: Exclude<keyof PayoutAccountValues, 'kind'> };

function AccountField({ form, name, ...textFieldProps }: AccountFieldProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && getErrorMessage({ code: error.message, parameters: PAYOUT_ACCOUNT_LIMITS })}
    />
  );
}
