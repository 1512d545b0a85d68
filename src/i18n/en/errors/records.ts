export const recordsErrors = {
  date_range_invalid: 'Choose a last day on or after the first day.',
  statement_too_large:
    'This period has more than {{maximumRowCount}} lines. Choose a shorter period.',
  too_many_statements: 'You can make {{maximumCount}} statements a day. Please try again tomorrow.',
} as const;
