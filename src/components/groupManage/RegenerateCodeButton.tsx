import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useRegenerateJoinCode } from '@/hooks/groupManage/useGroupActions';

import { GroupConfirmSheet } from './GroupConfirmSheet';

export function RegenerateCodeButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const regeneration = useRegenerateJoinCode(groupId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('groupManage.regenerate.action')}
        icon="refresh"
        variant="text"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <GroupConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('groupManage.regenerate.title')}
        message={t('groupManage.regenerate.message')}
        confirmLabel={t('groupManage.regenerate.confirm')}
        successMessage={t('groupManage.regenerate.done')}
        mutation={regeneration}
        variables={undefined}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
