/**
 * Every query key. A key that starts with another is invalidated with it: `groups.all` covers every
 * group query, and `groups.detail(id)` covers that group's memberships and rounds.
 */
export const queryKeys = {
  currentUser: ['currentUser'],
  sessions: ['sessions'],
  biometricEnrollment: ['biometricEnrollment'],
  deletionRequest: ['deletionRequest'],
  payoutAccount: ['payoutAccount'],
  dashboard: ['dashboard'],
  dues: ['dues'],
  dueRounds: (groupIds: readonly string[]) => ['dues', 'rounds', groupIds],
  dueSummary: ['dues', 'summary'],
  paymentPreview: (scope: object) => ['dues', 'preview', scope],
  reminders: ['dues', 'reminders'],
  pushRegistration: ['pushRegistration'],
  device: {
    all: ['device'],
    notificationPermission: ['device', 'notificationPermission'],
    notificationOffer: ['device', 'notificationOffer'],
  },
  groups: {
    all: ['groups'],
    mine: ['groups', 'mine'],
    discover: (filters: object) => ['groups', 'discover', filters],
    byJoinCode: (joinCode: string) => ['groups', 'joinCode', joinCode],
    detail: (groupId: string) => ['groups', 'detail', groupId],
    memberships: (groupId: string) => ['groups', 'detail', groupId, 'memberships'],
    rounds: (groupId: string) => ['groups', 'detail', groupId, 'rounds'],
  },
  schedulePreview: (terms: object) => ['schedulePreview', terms],
  rounds: {
    all: ['rounds'],
    detail: (roundId: string) => ['rounds', roundId],
  },
  payments: {
    all: ['payments'],
    detail: (paymentId: string) => ['payments', 'detail', paymentId],
  },
  payouts: {
    all: ['payouts'],
    detail: (payoutId: string) => ['payouts', payoutId],
  },
  ledger: {
    all: ['ledger'],
    list: (filters: object) => ['ledger', 'list', filters],
  },
  receipts: {
    detail: (receiptId: string) => ['receipts', receiptId],
  },
  notifications: {
    all: ['notifications'],
    list: ['notifications', 'list'],
    unreadCount: ['notifications', 'unreadCount'],
  },
  review: {
    all: ['review'],
    groups: ['review', 'groups'],
    payouts: (filters: object) => ['review', 'payouts', filters],
    payoutTotals: ['review', 'payoutTotals'],
    payout: (payoutId: string) => ['review', 'payout', payoutId],
    auditLog: ['review', 'auditLog'],
  },
} as const;

/** Prefixes of the queries that are never written to the device and leave memory when unused. */
export const TRANSIENT_QUERY_KEYS = [
  ['groups', 'discover'],
  ['groups', 'joinCode'],
  ['dues', 'preview'],
  ['schedulePreview'],
  queryKeys.biometricEnrollment,
  queryKeys.deletionRequest,
  queryKeys.device.all,
  queryKeys.review.all,
  queryKeys.sessions,
] as const;
