export const settings = {
  editName: 'Change my name',
  version: 'Zur {{version}}',
  sections: { groups: 'In your groups', security: 'Security', data: 'Your data', help: 'Help' },
  reminders: {
    title: 'Reminders',
    subtitle: 'One reminder for all your groups, only when something is unpaid.',
    leads: { dayBefore: '1 day before', sameDay: 'On the due day', off: 'Off' },
    details: {
      dayBefore: 'At 08:00, the day before you have to pay',
      sameDay: 'At 08:00, or 2 hours before an earlier draw',
      off: 'No reminders and no overdue notices',
    },
  },
  payoutAccount: { title: 'Payout account', subtitle: 'Where your payouts go' },
  phone: {
    title: 'Show my number',
    shown: 'Your organizers and fellow members can see it',
    hidden: 'Hidden from other members',
  },
  lock: {
    title: 'Fingerprint or face unlock',
    subtitle: 'At launch and after 5 minutes away',
    notEnrolled: "Set up a fingerprint or face in your phone's settings first",
    failed: "We couldn't recognize you, so nothing changed.",
  },
  sessions: {
    title: 'Active sessions',
    subtitle: 'Phones signed in to your account',
    message:
      "These phones are signed in to your account. Sign out of any that you don't recognize.",
    current: 'This phone',
    lastSeen: 'Last used: {{time}}',
    revoke: 'Sign out {{device}}',
    revokeMessage: 'That phone loses access at once, and needs a new code to sign in again.',
    revokeConfirm: 'Sign it out',
    revoked: '{{device}} is signed out.',
  },
  export: {
    title: 'Export my data',
    message: 'You get one file with all of this.',
    contents: {
      profile: { title: 'Profile', message: 'Your name, number and settings.' },
      groups: { title: 'Groups', message: 'Your groups, shares and dues.' },
      money: { title: 'Money', message: 'Your payments and payouts.' },
    },
    warning: 'The file holds your number and money records. Share it only with people you trust.',
    share: 'Share the file',
    save: 'Save to this phone',
    saved: 'Your data is saved.',
  },
  deletion: {
    title: 'Delete my account',
    pendingNotice: 'Your account is going to be deleted.',
    review: 'See the date or cancel',
    waitTitle: '14 days to change your mind',
    wait: "Until then you can cancel, but you can't join or create a group. Your requests to join are withdrawn.",
    erasedTitle: 'What is erased',
    erased: 'Your name, number, payout account, sessions, notifications and saved documents.',
    keptTitle: 'What stays, without your name',
    kept: "Payments, payouts and unpaid dues, so that other members' records stay whole.",
    blockedTitle: "Your account can't be deleted yet",
    blocked: 'Each of these has to end first.',
    blockers: {
      finish: 'Still running. Wait for its last round.',
      leave: 'Not started yet. You can leave it.',
      cancel: 'Not started yet. You can cancel it.',
      transfer: '{{amount}} is still on its way to you.',
    },
    request: 'Request deletion',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      "Your account will be erased on {{date}}. After that it can't be brought back, so export your data first if you want to keep it.",
    confirm: 'Yes, delete my account',
    scheduledTitle: 'Your account will be erased on {{date}}',
    scheduled: "Until then you can keep it, but you can't join or create a group.",
    cancel: 'Keep my account',
    cancelled: 'Your account will not be deleted.',
  },
  guide: {
    title: 'How an equb works',
    introduction:
      'An equb is a circle of people who save together and take turns receiving the whole pot.',
    steps: {
      join: {
        title: 'Take a share',
        message: 'Join with one share or more. The group starts when all its shares are taken.',
      },
      pay: {
        title: 'Pay every round',
        message:
          'Each share pays the same amount daily, weekly or monthly. Together, that is the pot.',
      },
      draw: {
        title: 'One share wins the pot',
        message:
          'Every draw is sealed in advance and shown live, and your phone checks the result.',
      },
      finish: {
        title: 'Everyone wins once',
        message:
          'Winners keep paying until the last round, so you receive exactly what you put in.',
      },
    },
    exampleTitle: 'For example',
    example:
      '10 shares of 500 birr a week make a pot of 5,000 birr. Over 10 weeks you pay 5,000 birr, and in one of them you receive it all.',
    cautionTitle: 'Before you join',
    caution:
      "Only payments made in Zur count. Nobody can leave after the start, and a member who stops paying can delay the others' payouts. If you win, your overdue dues in that group come out of the pot.",
  },
} as const;
