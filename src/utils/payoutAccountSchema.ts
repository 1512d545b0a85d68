import { z } from 'zod/v3';

import type { PayoutAccountRequest } from '@/api/generated/types.gen';

import { parsePhone } from './phone';
import { countCharacters } from './text';

const NAME_LENGTH = { minimumLength: 2, maximumLength: 60 };
const BANK_DIGIT_COUNT = { minimumDigitCount: 5, maximumDigitCount: 20 };

/** The parameters of the error codes that `payoutAccountSchema` reports. */
export const PAYOUT_ACCOUNT_LIMITS = { ...NAME_LENGTH, ...BANK_DIGIT_COUNT };

export type PayoutAccountValues = Omit<PayoutAccountRequest, 'code'>;

function isBankAccountNumber(input: string): boolean {
  const digits = input.replace(/[\s\p{Cf}-]/gu, '');
  const { minimumDigitCount, maximumDigitCount } = BANK_DIGIT_COUNT;
  return (
    /^\d+$/.test(digits) && digits.length >= minimumDigitCount && digits.length <= maximumDigitCount
  );
}

function findNumberErrorCode({ kind, accountNumber }: PayoutAccountValues): string | null {
  if (kind === 'bank') {
    return isBankAccountNumber(accountNumber) ? null : 'bank_account_number_invalid';
  }
  const phone = parsePhone(accountNumber);
  return phone.isValid ? null : phone.code;
}

const nameSchema = z
  .string()
  .trim()
  .refine((name) => countCharacters(name) >= NAME_LENGTH.minimumLength, 'text_too_short')
  .refine((name) => countCharacters(name) <= NAME_LENGTH.maximumLength, 'text_too_long');

/**
 * Checks the server's rules first, so that no code is texted for an account that it would refuse.
 * Each issue's `message` is an error code.
 */
export const payoutAccountSchema: z.ZodType<PayoutAccountValues> = z
  .object({
    kind: z.enum(['wallet', 'bank']),
    providerName: nameSchema,
    accountNumber: z.string(),
    holderName: nameSchema,
  })
  .superRefine((values, context) => {
    const message = findNumberErrorCode(values);
    if (message) context.addIssue({ code: 'custom', path: ['accountNumber'], message });
  });
