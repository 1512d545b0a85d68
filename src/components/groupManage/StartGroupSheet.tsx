import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupDetail } from '@/api/generated/types.gen';
import { ScheduleSummary } from '@/components/groupForm/ScheduleSummary';
import { Banner } from '@/components/ui';
import { useStartGroup } from '@/hooks/groupManage/useGroupActions';
import { useReplacementFirstDraw } from '@/hooks/groupManage/useReplacementFirstDraw';
import { useSchedulePreview } from '@/hooks/groupManage/useSchedulePreview';
import { useAdapters } from '@/platform/AdaptersContext';

import { GroupConfirmSheet, type GroupSheetProps } from './GroupConfirmSheet';
import { PassedDateFields } from './PassedDateFields';

interface StartGroupSheetProps extends GroupSheetProps {
  group: GroupDetail;
  onStarted: () => void;
}

export function StartGroupSheet({
  group,
  onStarted,
  ...sheetProps
}: StartGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const start = useStartGroup(group.id);
  const [firstDraw, setFirstDraw] = useReplacementFirstDraw(group);
  const replacement = useSchedulePreview(firstDraw && { ...group, ...firstDraw });
  const summary = firstDraw ? replacement.data : group;
  const rounds = t('common.roundCount', { count: group.totalShares });

  return (
    <GroupConfirmSheet
      {...sheetProps}
      title={t('groupManage.start.title')}
      subtitle={group.name}
      message={t('groupManage.start.message')}
      confirmLabel={t('groupManage.start.confirm', { rounds })}
      successMessage={t('groupManage.start.done')}
      mutation={start}
      variables={firstDraw}
      onSuccess={() => {
        haptics.notifySuccess();
        onStarted();
      }}
    >
      {firstDraw && <PassedDateFields group={group} value={firstDraw} onChange={setFirstDraw} />}
      {summary && <ScheduleSummary potAmount={summary.potAmount} schedule={summary.schedule} />}
      {group.pendingRequestCount > 0 && (
        <Banner message={t('groupManage.start.declines', { count: group.pendingRequestCount })} />
      )}
    </GroupConfirmSheet>
  );
}
