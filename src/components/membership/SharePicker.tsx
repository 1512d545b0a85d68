import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { Card, Stepper } from '@/components/ui';

/** Keeps a chosen count within a limit that can drop while the picker is open. */
export function clampShareCount({ myShareLimit }: Group, shareCount: number): number {
  return Math.max(1, Math.min(shareCount, myShareLimit));
}

interface SharePickerProps {
  group: Group;
  shareCount: number;
  onChange: (shareCount: number) => void;
}

export function SharePicker({ group, shareCount, onChange }: SharePickerProps): ReactElement {
  const { t } = useTranslation();
  const hint =
    group.myShareLimit < group.maxSharesPerMember
      ? t('groupDetail.picker.limitedBySeats', { count: group.availableShareCount })
      : t('groupDetail.picker.limitedByGroup', { maximum: group.maxSharesPerMember });

  return (
    <Card>
      <Stepper
        label={t('groupDetail.picker.label')}
        hint={hint}
        value={shareCount}
        min={1}
        max={group.myShareLimit}
        onChange={onChange}
      />
    </Card>
  );
}
