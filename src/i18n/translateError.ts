import type { TFunction } from 'i18next';

import { formatDate, formatRecentTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { errors } from './en/errors';

export type ErrorCode = keyof typeof errors;

interface CodedError {
  code: ErrorCode;
  parameters?: Record<string, unknown>;
}

function isCodedError(error: unknown): error is CodedError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string' &&
    Object.hasOwn(errors, error.code)
  );
}

function formatParameter(t: TFunction, name: string, value: unknown): unknown {
  if (typeof value === 'number' && /(^a|A)mount$/.test(name)) return formatMoney(t, value);
  if (typeof value === 'string' && name.endsWith('At')) return formatRecentTime(t, value);
  if (typeof value === 'string' && /(^d|D)ate$/.test(name)) return formatDate(t, value);
  return value;
}

/**
 * Returns the message for the `code` of a thrown value, or a general one for any other value.
 * The suffix of a parameter's name selects its format: `Amount`, `At` or `Date`.
 */
export function translateError(t: TFunction, error: unknown): string {
  if (!isCodedError(error)) return t('errors.unknown');

  const parameters = Object.entries(error.parameters ?? {}).map(([name, value]) => [
    name,
    formatParameter(t, name, value),
  ]);
  // The parameters of each code are known at run time only.
  const key = `errors.${error.code}` as 'errors.unknown';
  return t(key, { replace: Object.fromEntries(parameters) });
}
