import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupConfirmSheet } from '@/components/groupManage/GroupConfirmSheet';
import { useLeaveGroup } from '@/hooks/groups/useMembershipActions';

import type { MembershipSheetProps } from './types';

/** Leaves a group, or withdraws a pending request to join it. */
export function LeaveSheet({ group, membership, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveMutation = useLeaveGroup(membership);
  const action = membership.status === 'pending' ? 'withdraw' : 'leave';

  return (
    <GroupConfirmSheet
      isVisible
      isDestructive
      title={t(`groupDetail.${action}.title`)}
      subtitle={group.name}
      message={t(`groupDetail.${action}.message`)}
      confirmLabel={t(`groupDetail.actions.${action}`)}
      mutation={leaveMutation}
      variables={undefined}
      successMessage={t(`groupDetail.${action}.done`)}
      onSuccess={navigation.goBack}
      onClose={onClose}
    />
  );
}
