import type { Group } from '@/api/generated/types.gen';

import { listGroupActions, type GroupAction } from './groupActions';

const member = { myMembership: { status: 'active' } };
const organizer = { ...member, isOrganizer: true };

it.each<[string, object, GroupAction[]]>([
  ['an outsider', { canJoin: true }, ['join']],
  ['an outsider of a full group', { canJoin: false }, []],
  ['a pending member', { myMembership: { status: 'pending' } }, ['changeShares', 'withdraw']],
  ['a member before the start', member, ['changeShares', 'leave']],
  [
    'a member who holds the limit of one share',
    { myMembership: { status: 'active', shares: 1 }, maxSharesPerMember: 1 },
    ['leave'],
  ],
  ['a member after new terms', { ...member, mustAcceptTerms: true }, ['acceptTerms', 'leave']],
  ['a member after the start', { ...member, status: 'active', myDues: {} }, ['pay', 'viewLedger']],
  [
    'a debtor of a completed group',
    { ...member, status: 'completed', myDues: {} },
    ['pay', 'viewLedger'],
  ],
  ['a settled member', { ...member, status: 'completed' }, ['viewLedger']],
  [
    'the organizer of a draft',
    { ...organizer, status: 'draft' },
    ['submit', 'edit', 'changeShares', 'cancel'],
  ],
  [
    'the organizer during review',
    { ...organizer, status: 'pendingReview' },
    ['changeShares', 'cancel'],
  ],
  [
    'the organizer of a private group',
    organizer,
    ['invite', 'manageMembers', 'edit', 'changeShares', 'cancel'],
  ],
  [
    'the organizer with a request',
    { ...organizer, pendingRequestCount: 1 },
    ['manageMembers', 'invite', 'edit', 'changeShares', 'cancel'],
  ],
  [
    'the organizer of a public group',
    { ...organizer, visibility: 'public' },
    ['manageMembers', 'edit', 'changeShares', 'cancel'],
  ],
  ['the organizer of a cancelled group', { ...organizer, status: 'cancelled' }, []],
])('lists the actions of %s', (_role, overrides, expectedActions) => {
  const group = {
    status: 'open',
    visibility: 'private',
    availableShareCount: 2,
    pendingRequestCount: 0,
    ...overrides,
  } as Group;

  expect(listGroupActions(group)).toEqual(expectedActions);
});
