import type { TFunction } from 'i18next';

import type { ParseResult } from './parseResult';

export const SANTIM_PER_BIRR = 100;

export type AmountErrorCode =
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'amount_not_positive'
  | 'amount_digits_unsupported'
  | 'amount_too_large';

const CURRENCY_OR_DIRECTION_MARK = /etb|birr|br\.?|ብር|[\u200e\u200f\u202a-\u202e]/gi;
const ETHIOPIC_DIGIT = /[\u1369-\u137c]/;
/** Birr, optionally grouped in thousands, then up to two digits of santim after a point or comma. */
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:[.,](\d{0,2}))?$/;
const SEPARATED_DIGITS = /^[\d.,]*\d[\d.,]*$/;

/** Formats santim as birr without the unit: `5,000` or `5,000.50`. */
export function formatAmount(santim: number): string {
  const digits = String(Math.abs(santim)).padStart(3, '0');
  const birr = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = digits.endsWith('00') ? '' : `.${digits.slice(-2)}`;
  return `${santim < 0 ? '-' : ''}${birr}${fraction}`;
}

/** Formats santim as birr with the unit: `5,000 birr`. */
export function formatMoney(t: TFunction, santim: number): string {
  return t('common.money', { amount: formatAmount(santim) });
}

/** Reads a typed amount of birr as a positive number of santim. */
export function parseAmount(input: string): ParseResult<number, AmountErrorCode> {
  const text = input.replace(CURRENCY_OR_DIRECTION_MARK, '').trim();
  if (ETHIOPIC_DIGIT.test(text)) return { isValid: false, code: 'amount_digits_unsupported' };
  if (/^[-−]/.test(text)) return { isValid: false, code: 'amount_not_positive' };

  const match = AMOUNT.exec(text);
  if (!match || !/\d/.test(text)) {
    const code = SEPARATED_DIGITS.test(text) ? 'amount_ambiguous' : 'amount_invalid';
    return { isValid: false, code };
  }

  const [, birr = '', fraction = ''] = match;
  const santim = Number(birr.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (santim === 0) return { isValid: false, code: 'amount_not_positive' };
  if (!Number.isSafeInteger(santim)) return { isValid: false, code: 'amount_too_large' };
  return { isValid: true, value: santim };
}
