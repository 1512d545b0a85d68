import type { Group } from '@/api/generated/types.gen';

import { hasGroupStarted, isActiveMember } from './groups';

export type GroupAction =
  | 'join'
  | 'acceptTerms'
  | 'changeShares'
  | 'withdraw'
  | 'leave'
  | 'edit'
  | 'submit'
  | 'invite'
  | 'manageMembers'
  | 'cancel'
  | 'pay'
  | 'viewLedger';

function listOrganizerActions(group: Group): GroupAction[] {
  if (group.status === 'draft') return ['submit', 'edit', 'changeShares', 'cancel'];
  if (group.status === 'pendingReview') return ['changeShares', 'cancel'];

  const otherActions: GroupAction[] = ['edit', 'changeShares', 'cancel'];
  if (group.visibility === 'public') return ['manageMembers', ...otherActions];
  const hasDecisionToMake = group.pendingRequestCount > 0 || group.availableShareCount === 0;
  return hasDecisionToMake
    ? ['manageMembers', 'invite', ...otherActions]
    : ['invite', 'manageMembers', ...otherActions];
}

function listRoleActions(group: Group): GroupAction[] {
  if (!group.myMembership) return group.canJoin ? ['join'] : [];
  if (group.status === 'cancelled') return [];
  if (hasGroupStarted(group)) return group.myDues ? ['pay', 'viewLedger'] : ['viewLedger'];
  if (group.isOrganizer) return listOrganizerActions(group);

  const exitAction = isActiveMember(group) ? 'leave' : 'withdraw';
  return group.mustAcceptTerms ? ['acceptTerms', exitAction] : ['changeShares', exitAction];
}

/** Lists what the signed-in user can do in `group`, most relevant first. */
export function listGroupActions(group: Group): GroupAction[] {
  const hasFixedShareCount = group.maxSharesPerMember === 1 && group.myMembership?.shares === 1;
  return listRoleActions(group).filter(
    (action) => action !== 'changeShares' || !hasFixedShareCount,
  );
}
