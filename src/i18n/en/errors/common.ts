export const commonErrors = {
  unknown: 'Something went wrong. Please try again.',
  network_unreachable: "Zur can't be reached. Check your connection and try again.",
  amount_invalid: 'Enter an amount in birr, such as 1,500 or 86.40.',
  amount_ambiguous: 'Use a comma for thousands and at most two digits for santim, as in 1,500.50.',
  amount_not_positive: 'Enter an amount above 0.',
  amount_digits_unsupported: 'Write the amount with the digits 0 to 9.',
  amount_too_large: 'That amount is too large.',
  phone_invalid_length: 'Enter all 9 digits of the number, such as 91 123 4567.',
  phone_invalid_characters: 'Write the number with the digits 0 to 9.',
  phone_not_mobile: 'Enter a mobile number. It starts with 09, 08 or 07.',
  phone_country_unsupported: 'Zur works with Ethiopian numbers (+251) only.',
} as const;
