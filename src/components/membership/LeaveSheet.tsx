import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '@/components/ui';
import { useLeaveGroup } from '@/hooks/groups/useMembershipActions';

import type { MembershipSheetProps } from './types';

/** Leaves a group, or withdraws a pending request to join it. */
export function LeaveSheet({ group, membership, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const leaveMutation = useLeaveGroup(membership);
  const action = membership.status === 'pending' ? 'withdraw' : 'leave';

  function submitLeave(): void {
    leaveMutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        navigation.goBack();
        showToast(t(`groupDetail.${action}.done`));
      },
    });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t(`groupDetail.${action}.title`)}
      subtitle={group.name}
      message={t(`groupDetail.${action}.message`)}
      confirmLabel={t(`groupDetail.actions.${action}`)}
      isLoading={leaveMutation.isPending}
      error={leaveMutation.error}
      onConfirm={submitLeave}
      onClose={onClose}
    />
  );
}
