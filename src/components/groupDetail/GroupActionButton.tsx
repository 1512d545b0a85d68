import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { GroupAction } from '@/utils/groupActions';

import { ACTION_PRESENTATIONS, getActionLabel } from './actionPresentation';

interface GroupActionButtonProps {
  group: Group;
  action: GroupAction;
  onPress: (action: GroupAction) => void;
}

export function GroupActionButton({
  group,
  action,
  onPress,
}: GroupActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOptional =
    action === 'changeShares' ||
    action === 'viewLedger' ||
    (action === 'pay' && !group.myDues?.dueNowAmount);

  return (
    <Button
      label={getActionLabel(t, group, action)}
      variant={isOptional ? 'tinted' : 'primary'}
      isDisabled={!isOnline && !ACTION_PRESENTATIONS[action].isAvailableOffline}
      onPress={() => onPress(action)}
    />
  );
}
