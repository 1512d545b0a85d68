import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SchedulePreview } from '@/api/generated/types.gen';
import { Card, KeyValueRow, KeyValueSkeleton } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

export function ScheduleSummary({ potAmount, schedule }: SchedulePreview): ReactElement {
  const { t } = useTranslation();
  const [firstRound, lastRound] = [schedule.at(0), schedule.at(-1)];
  return (
    <Card>
      <KeyValueRow label={t('groupForm.pot.label')} value={formatMoney(t, potAmount)} />
      <KeyValueRow label={t('groupManage.rounds')} value={String(schedule.length)} />
      {firstRound && (
        <KeyValueRow label={t('groupManage.firstDraw')} value={formatDate(t, firstRound.dueDate)} />
      )}
      {lastRound && (
        <KeyValueRow label={t('groups.terms.lastRound')} value={formatDate(t, lastRound.dueDate)} />
      )}
    </Card>
  );
}

export function ScheduleSummarySkeleton(): ReactElement {
  return <KeyValueSkeleton rowCount={4} />;
}
