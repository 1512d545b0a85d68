import type { NotificationBody } from '@/api/generated/types.gen';

import { openNotificationTarget } from './openNotificationTarget';

const FIELDS = {
  groupId: 'group',
  roundId: 'round',
  paymentId: 'payment',
  payoutId: 'payout',
  receiptId: 'receipt',
};

it.each([
  ['duesUpcoming', undefined, ['Tabs', { screen: 'Pay' }, { pop: true }]],
  ['duesOverdue', undefined, ['Tabs', { screen: 'Pay' }, { pop: true }]],
  ['paymentConfirmed', undefined, ['Receipt', { receiptId: 'receipt' }]],
  ['paymentFailed', undefined, ['PaymentResult', { paymentId: 'payment' }]],
  ['paymentExpired', undefined, ['PaymentResult', { paymentId: 'payment' }]],
  ['drawWon', undefined, ['Draw', { roundId: 'round' }]],
  ['roundDrawn', undefined, ['Draw', { roundId: 'round' }]],
  ['payoutUpdated', 'held', ['Payout', { payoutId: 'payout' }]],
  ['payoutAccountChanged', undefined, ['PayoutAccount']],
  ['groupUpdated', 'started', ['GroupDetail', { groupId: 'group' }]],
  ['groupUpdated', 'joinRequested', ['ManageMembers', { groupId: 'group' }]],
  ['groupUpdated', 'memberRemoved', ['Tabs', { screen: 'Groups' }, { pop: true }]],
])('opens the screen of kind %s and event %s', (kind, event, expectedArguments) => {
  const navigate = jest.fn();

  openNotificationTarget({ navigate }, { ...FIELDS, kind, event } as NotificationBody);

  expect(navigate.mock.calls).toEqual([expectedArguments]);
});
