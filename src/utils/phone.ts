import type { ParseResult } from './parseResult';

export const COUNTRY_PREFIX = '+251';

export type PhoneErrorCode =
  'phone_invalid' | 'phone_invalid_length' | 'phone_not_mobile' | 'phone_country_unsupported';

const NATIONAL_NUMBER_LENGTH = 9;
/** Contact apps wrap a copied number in direction marks. */
const SEPARATOR_OR_DIRECTION_MARK = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

/** Reads a typed Ethiopian mobile number as E.164: `+251911234567`. */
export function parsePhone(input: string): ParseResult<string, PhoneErrorCode> {
  const text = input.replace(SEPARATOR_OR_DIRECTION_MARK, '').replace(/^00/, '+');
  if (!/^\+?\d*$/.test(text)) return { isValid: false, code: 'phone_invalid' };
  if (text.startsWith('+') && !text.startsWith(COUNTRY_PREFIX)) {
    return { isValid: false, code: 'phone_country_unsupported' };
  }

  const nationalNumber = text.replace(/^(\+251|251(?=\d{9}))?0?/, '');
  if (nationalNumber.length !== NATIONAL_NUMBER_LENGTH) {
    return { isValid: false, code: 'phone_invalid_length' };
  }
  if (!/^[789]/.test(nationalNumber)) return { isValid: false, code: 'phone_not_mobile' };
  return { isValid: true, value: COUNTRY_PREFIX + nationalNumber };
}

/** Formats an E.164 number for reading: `+251 91 123 4567`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+251)(\d{2})(\d{3})(\d{4})$/, '$1 $2 $3 $4');
}
