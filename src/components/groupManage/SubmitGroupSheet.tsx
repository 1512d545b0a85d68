import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitGroup } from '@/hooks/groupManage/useGroupActions';
import { useReplacementFirstDraw } from '@/hooks/groupManage/useReplacementFirstDraw';

import { GroupConfirmSheet, type GroupSheetProps } from './GroupConfirmSheet';
import { PassedDateFields } from './PassedDateFields';

/** Opens a private draft, or sends a public one to review. */
export function SubmitGroupSheet({ group, ...sheetProps }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const submission = useSubmitGroup(group.id);
  const [firstDraw, setFirstDraw] = useReplacementFirstDraw(group);

  return (
    <GroupConfirmSheet
      {...sheetProps}
      title={t(`groupManage.submit.${group.visibility}.title`)}
      subtitle={group.name}
      message={t(`groupManage.submit.${group.visibility}.message`)}
      confirmLabel={t(`groupManage.submit.${group.visibility}.confirm`)}
      successMessage={t(`groupManage.submit.${group.visibility}.done`)}
      mutation={submission}
      variables={firstDraw}
    >
      {firstDraw && <PassedDateFields group={group} value={firstDraw} onChange={setFirstDraw} />}
    </GroupConfirmSheet>
  );
}
