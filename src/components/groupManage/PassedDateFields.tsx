import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/types.gen';
import { FirstDrawFields } from '@/components/groupForm/FirstDrawFields';
import { Banner } from '@/components/ui';
import type { FirstDraw } from '@/hooks/groupManage/useGroupActions';
import { formatDrawDate } from '@/utils/groups';

interface PassedDateFieldsProps {
  group: Group;
  value: FirstDraw;
  onChange: (value: FirstDraw) => void;
}

export function PassedDateFields({ group, value, onChange }: PassedDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const date = formatDrawDate(t, group, group.startDate);
  return (
    <>
      <Banner tone="gold" message={t('groupManage.datePassed', { date })} />
      <FirstDrawFields value={value} onChange={onChange} />
    </>
  );
}
