import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { PayoutAccountRequest } from '@/api/generated/types.gen';

import { parsePhone } from './phone';
import { countCharacters } from './text';

const NAME_LENGTH = { minimumLength: 2, maximumLength: 60 };
const BANK_DIGIT_COUNT = { minimumDigitCount: 5, maximumDigitCount: 20 };

export type PayoutAccountValues = Omit<PayoutAccountRequest, 'code'>;

function isBankAccountNumber(input: string): boolean {
  const digits = input.replace(/[\s\p{Cf}-]/gu, '');
  const { minimumDigitCount, maximumDigitCount } = BANK_DIGIT_COUNT;
  return (
    /^\d+$/.test(digits) && digits.length >= minimumDigitCount && digits.length <= maximumDigitCount
  );
}

function findNumberError(t: TFunction, values: PayoutAccountValues): string | null {
  if (values.kind === 'bank') {
    const isValid = isBankAccountNumber(values.accountNumber);
    return isValid ? null : t('errors.bank_account_number_invalid', BANK_DIGIT_COUNT);
  }
  const phone = parsePhone(values.accountNumber);
  return phone.isValid ? null : t(`errors.${phone.code}`);
}

/** Checks the server's rules first, so that no code is texted for an account that it would refuse. */
export function createPayoutAccountSchema(t: TFunction): z.ZodType<PayoutAccountValues> {
  const nameSchema = z
    .string()
    .trim()
    .refine(
      (name) => countCharacters(name) >= NAME_LENGTH.minimumLength,
      t('errors.text_too_short', NAME_LENGTH),
    )
    .refine(
      (name) => countCharacters(name) <= NAME_LENGTH.maximumLength,
      t('errors.text_too_long', NAME_LENGTH),
    );
  return z
    .object({
      kind: z.enum(['wallet', 'bank']),
      providerName: nameSchema,
      accountNumber: z.string(),
      holderName: nameSchema,
    })
    .superRefine((values, context) => {
      const message = findNumberError(t, values);
      if (message) context.addIssue({ code: 'custom', path: ['accountNumber'], message });
    });
}
