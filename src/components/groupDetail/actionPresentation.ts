import type { TFunction } from 'i18next';

import type { Group } from '@/api/generated/types.gen';
import type { IconName } from '@/components/ui';
import type { GroupAction } from '@/utils/groupActions';
import { formatMoney } from '@/utils/money';

interface ActionPresentation {
  icon: IconName;
  isDestructive?: boolean;
  /** Opens a screen that can show cached content. */
  isAvailableOffline?: boolean;
}

export const ACTION_PRESENTATIONS: Record<GroupAction, ActionPresentation> = {
  join: { icon: 'person-add-outline' },
  acceptTerms: { icon: 'document-text-outline' },
  changeShares: { icon: 'pie-chart-outline' },
  withdraw: { icon: 'arrow-undo-outline', isDestructive: true },
  leave: { icon: 'exit-outline', isDestructive: true },
  edit: { icon: 'create-outline' },
  submit: { icon: 'paper-plane-outline' },
  invite: { icon: 'share-social-outline', isAvailableOffline: true },
  manageMembers: { icon: 'people-outline', isAvailableOffline: true },
  cancel: { icon: 'close-circle-outline', isDestructive: true },
  pay: { icon: 'wallet-outline' },
  viewLedger: { icon: 'receipt-outline', isAvailableOffline: true },
};

function getPayLabel(t: TFunction, { myDues }: Group): string {
  if (!myDues?.dueNowAmount) return t('groupDetail.actions.payAhead');
  const amount = formatMoney(t, myDues.dueNowAmount);
  return myDues.overdueAmount === myDues.dueNowAmount
    ? t('groupDetail.actions.payOverdue', { amount })
    : t('groupDetail.actions.payDueNow', { amount });
}

function getManageLabel(t: TFunction, { pendingRequestCount, availableShareCount }: Group): string {
  if (availableShareCount === 0) return t('groupDetail.actions.manageAndStart');
  return pendingRequestCount > 0
    ? t('groupDetail.actions.answerRequests', { count: pendingRequestCount })
    : t('groupDetail.actions.manageMembers');
}

export function getActionLabel(t: TFunction, group: Group, action: GroupAction): string {
  switch (action) {
    case 'pay':
      return getPayLabel(t, group);
    case 'manageMembers':
      return getManageLabel(t, group);
    case 'join':
      return t(
        group.requiresApproval ? 'groupDetail.actions.askToJoin' : 'groupDetail.actions.join',
      );
    case 'submit':
      return t(
        group.visibility === 'public' ? 'groupDetail.actions.submit' : 'groupDetail.actions.open',
      );
    default:
      return t(`groupDetail.actions.${action}`);
  }
}
