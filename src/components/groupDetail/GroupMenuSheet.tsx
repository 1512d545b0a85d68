import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { ListCard, ListRow, OfflineNotice, Sheet, Tile } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { listGroupActions, type GroupAction } from '@/utils/groupActions';

import { ACTION_PRESENTATIONS, getActionLabel } from './actionPresentation';

interface GroupMenuSheetProps {
  group: Group;
  onAction: (action: GroupAction) => void;
  onClose: () => void;
}

export function GroupMenuSheet({ group, onAction, onClose }: GroupMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Sheet isVisible title={group.name} onClose={onClose}>
      <OfflineNotice isInline />
      <ListCard>
        {listGroupActions(group).map((action) => {
          const { icon, isDestructive, isAvailableOffline } = ACTION_PRESENTATIONS[action];
          return (
            <ListRow
              key={action}
              title={getActionLabel(t, group, action)}
              titleColor={isDestructive ? 'danger' : 'default'}
              leading={<Tile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={36} />}
              isDisabled={!isOnline && !isAvailableOffline}
              onPress={() => onAction(action)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
