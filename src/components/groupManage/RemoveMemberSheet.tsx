import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/types.gen';
import { useRemoveMember } from '@/hooks/groupManage/useMemberDecisions';
import { formatMemberName } from '@/utils/text';

import { GroupConfirmSheet } from './GroupConfirmSheet';

interface RemoveMemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onClose }: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveMember(member.id);
  const name = formatMemberName(t, member.displayName);

  return (
    <GroupConfirmSheet
      isVisible
      isDestructive
      title={t('groupManage.remove.title', { name })}
      message={t('groupManage.remove.message', { count: member.shares })}
      confirmLabel={t('groupManage.remove.confirm')}
      successMessage={t('groupManage.remove.done', { name })}
      mutation={removal}
      variables={undefined}
      onClose={onClose}
    />
  );
}
