import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupBalance } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui';

interface GroupChipsProps {
  groups: readonly GroupBalance[];
  /** Empty for all groups. */
  selectedIds: readonly string[];
  /** A newly chosen group is last in `groupIds`. */
  onChange: (groupIds: string[]) => void;
}

export function GroupChips({
  groups,
  selectedIds,
  onChange,
}: GroupChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (groups.length < 2 && selectedIds.length === 0) return null;

  function toggleGroup(groupId: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== groupId);
    onChange(selectedIds.includes(groupId) ? otherIds : [...otherIds, groupId]);
  }

  return (
    <ChipRow>
      <Chip
        label={t('pay.allGroups')}
        isSelected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {groups.map(({ groupId, groupName }) => (
        <Chip
          key={groupId}
          label={groupName}
          isSelected={selectedIds.includes(groupId)}
          onPress={() => toggleGroup(groupId)}
        />
      ))}
    </ChipRow>
  );
}
