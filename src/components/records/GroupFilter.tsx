import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTile } from '@/components/groups/GroupTile';
import { Chip, ListCard, ListSkeleton, QueryView, RadioRow, Sheet, Tile } from '@/components/ui';
import { useMyGroups } from '@/hooks/groups/useMyGroups';
import { hasGroupStarted } from '@/utils/groups';

interface GroupFilterProps {
  /** Undefined is all groups. */
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

export function GroupFilter({ groupId, onChange }: GroupFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const groupsQuery = useMyGroups();
  const groupName = groupsQuery.data?.find((group) => group.id === groupId)?.name;

  function selectGroup(selectedGroupId: string | undefined): void {
    setIsSheetVisible(false);
    onChange(selectedGroupId);
  }

  return (
    <>
      <Chip
        icon="people-outline"
        label={groupId ? (groupName ?? t('ledger.group')) : t('ledger.allGroups')}
        isSelected={groupId !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('ledger.group')}
      >
        <QueryView query={groupsQuery} skeleton={<ListSkeleton rowCount={3} />} isInline>
          {(groups) => (
            <ListCard>
              <RadioRow
                leading={<Tile icon="people" tone="neutral" />}
                title={t('ledger.allGroups')}
                isSelected={groupId === undefined}
                onPress={() => selectGroup(undefined)}
              />
              {groups.filter(hasGroupStarted).map(({ id, name, cycle }) => (
                <RadioRow
                  key={id}
                  leading={<GroupTile name={name} cycle={cycle} />}
                  title={name}
                  subtitle={t(`common.cycles.${cycle}`)}
                  isSelected={id === groupId}
                  onPress={() => selectGroup(id)}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
