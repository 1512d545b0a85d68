import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupBalance } from '@/api/generated/types.gen';
import { Button, CheckboxRow, ListCard, Sheet } from '@/components/ui';
import { formatMoney } from '@/utils/money';

interface GroupFilterButtonProps {
  groups: readonly GroupBalance[];
  /** Empty for all groups. */
  selectedIds: string[];
  onChange: (groupIds: string[]) => void;
}

/** Names the groups that the Pay screen covers, and opens a sheet to choose them. */
export function GroupFilterButton({
  groups,
  selectedIds,
  onChange,
}: GroupFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const [draftIds, setDraftIds] = useState<string[] | null>(null);

  function setGroupSelected(changedId: string, isSelected: boolean): void {
    const groupIds = groups.map(({ groupId }) => groupId);
    setDraftIds(groupIds.filter((id) => (id === changedId ? isSelected : draftIds?.includes(id))));
  }

  function applyDraft(): void {
    onChange(draftIds ?? []);
    setDraftIds(null);
  }

  return (
    <>
      <Button
        label={
          selectedIds.length > 0
            ? t('pay.filter.groupCount', { count: selectedIds.length })
            : t('pay.filter.allGroupsShort')
        }
        icon={selectedIds.length > 0 ? 'funnel' : 'funnel-outline'}
        variant="onBrand"
        isCompact
        onPress={() => setDraftIds(selectedIds)}
      />
      <Sheet
        isVisible={draftIds !== null}
        onClose={() => setDraftIds(null)}
        title={t('pay.filter.title')}
        footer={<Button label={t('common.actions.apply')} onPress={applyDraft} />}
      >
        <ListCard>
          <CheckboxRow
            title={t('pay.filter.allGroups')}
            isChecked={draftIds?.length === 0}
            onChange={() => setDraftIds([])}
          />
          {groups.map(({ groupId, groupName, dueNowAmount }) => (
            <CheckboxRow
              key={groupId}
              title={groupName}
              subtitle={
                dueNowAmount > 0
                  ? t('pay.filter.dueNow', { amount: formatMoney(t, dueNowAmount) })
                  : t('pay.filter.nothingDueNow')
              }
              isChecked={draftIds?.includes(groupId) ?? false}
              onChange={(isChecked) => setGroupSelected(groupId, isChecked)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
