export const pay = {
  title: 'Pay dues',
  modes: { dues: 'Choose dues', amount: 'Enter amount' },
  filter: {
    title: 'Groups to pay',
    allGroups: 'All groups',
    groupCount_one: '{{count}} group',
    groupCount_other: '{{count}} groups',
    dueNow: '{{amount}} due now',
    nothingDueNow: 'Nothing due now',
  },
  sections: { overdue: 'Overdue', today: 'Due today', upcoming: 'Upcoming' },
  selectAll: 'Select all',
  daysLate_one: '{{count}} day late',
  daysLate_other: '{{count}} days late',
  ofAmount: 'of {{amount}}',
  beingChecked: 'Payment being checked',
  nothingDueNow: 'Nothing is due now. You can pay ahead.',
  empty: {
    title: 'Nothing to pay',
    message: 'Your dues appear here when your group starts.',
    settledMessage: 'Every round of your groups is paid.',
    groupMessage: 'You owe nothing in this group.',
    showAll: 'Show all groups',
    discover: 'Discover groups',
  },
  amount: {
    label: 'Amount to pay',
    overdue: 'Overdue {{amount}}',
    dueNow: 'Due now {{amount}}',
    everything: 'Everything {{amount}}',
    hint: 'Enter an amount to see how it is split.',
    offlineHint: 'The split appears when you are back online.',
  },
  split: {
    title: 'How it is split',
    rule: 'Overdue first, then the oldest date.',
    open: 'See the split',
    overdue: 'overdue',
    paidAhead: 'paid ahead',
    inFull: 'In full',
    left: '{{amount}} left',
    showMore: 'Show more ({{count}})',
    deferred:
      'One payment can cover only this many dues. You can pay the other {{amount}} right after it.',
  },
  button: { pay: 'Pay', payAmount: 'Pay {{amount}}', payAnyway: 'Pay {{amount}} anyway' },
  offline: "You're offline. Paying needs a connection.",
  pending: {
    message: 'Your payment of {{amount}} is not confirmed yet.',
    resume: 'Resume payment',
    overlapTitle: 'You may be paying twice',
    overlapMessage:
      'A payment of {{amount}} for these dues is still being checked. If both go through, the extra pays your other dues that are due now, and the rest is refunded.',
  },
  result: {
    loadingTitle: 'Payment',
    waiting: {
      title: 'Waiting for confirmation',
      message:
        "Finish paying on the provider's page. This screen updates by itself, and we'll notify you if you leave.",
    },
    confirmed: { title: 'Payment confirmed' },
    failed: {
      title: 'Payment failed',
      message:
        "The provider didn't complete this payment. Your dues are unchanged. If money did leave your account, it will be counted as soon as the provider confirms it.",
    },
    expired: {
      title: 'Payment expired',
      message:
        "It wasn't completed within 30 minutes. Your dues are unchanged. If money did leave your account, it will be counted as soon as the provider confirms it.",
    },
    unopened: {
      title: "Payment couldn't start",
      message:
        "The payment provider isn't answering. No money was taken, so it is safe to try again.",
    },
    plannedSplit: 'Once confirmed, it pays',
    timeLeft: 'Time left to pay',
    openCheckout: 'Open payment page',
    checkoutFailed: "The payment page couldn't be opened. Check that this phone has a browser.",
    later: 'Check later',
    tryAgain: 'Try again',
    receipt: 'Receipt',
    date: 'Date',
    providerRef: 'Provider reference',
    refundTitle: '{{amount}} will be refunded',
    refundMessage: 'This is the part of your payment that was above your dues.',
    followRefund: 'Follow the refund',
    amountDiffers: 'The provider collected {{captured}} instead of {{requested}}.',
  },
} as const;
