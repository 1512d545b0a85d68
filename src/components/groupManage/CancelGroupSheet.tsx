import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useCancelGroup } from '@/hooks/groupManage/useGroupActions';

import { GroupConfirmSheet, type GroupSheetProps } from './GroupConfirmSheet';

export function CancelGroupSheet({ group, ...sheetProps }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelGroup(group.id);
  const otherMemberCount = group.memberCount - 1;

  return (
    <GroupConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('groupManage.cancel.title')}
      subtitle={group.name}
      message={t('groupManage.cancel.message')}
      confirmLabel={t('groupManage.cancel.confirm')}
      cancelLabel={t('groupManage.cancel.keep')}
      successMessage={t('groupManage.cancel.done')}
      mutation={cancellation}
      variables={undefined}
    >
      {otherMemberCount > 0 && (
        <Banner
          icon="people"
          message={t('groupManage.cancel.notice', { count: otherMemberCount })}
        />
      )}
    </GroupConfirmSheet>
  );
}
