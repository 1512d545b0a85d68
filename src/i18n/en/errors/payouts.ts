export const payoutsErrors = {
  own_payout: 'This is your own money, so another reviewer must handle it.',
  payout_not_pending: 'This has already been claimed. Do not transfer it again.',
  payout_not_sent: 'This is no longer waiting for a transfer result.',
  payout_held: 'This is on hold. Release it first.',
  payout_not_held: 'This is no longer on hold.',
  payout_claimed_by_other: 'Another reviewer is sending this. You can take over at {{takeoverAt}}.',
  payout_account_recently_changed:
    'The member changed their payout account. This can be sent from {{unblockAt}}.',
  shortfall_not_acknowledged:
    'The group is {{shortfallAmount}} short. Tick the box to send it anyway.',
  transfer_reference_required: 'Enter the reference from the bank or wallet.',
  transfer_reference_reused: 'This reference belongs to another transfer. Check it again.',
  bank_account_number_invalid:
    'Enter an account number of {{minimumDigitCount}} to {{maximumDigitCount}} digits.',
} as const;
