export const paymentsErrors = {
  no_open_dues: 'These dues are already paid.',
  amount_below_minimum: 'Enter at least {{minimumAmount}}, your smallest due.',
  amount_exceeds_dues: 'That is more than you owe. Enter at most {{maximumAmount}}.',
  too_many_dues:
    'One payment can cover up to {{maximumDueCount}} dues. Pay a part now and the rest afterwards.',
  preview_outdated: 'Your dues have just changed. Check the new split, then pay.',
} as const;
