import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, QueryView, SegmentedControl } from '@/components/ui';
import type { GroupForm } from '@/hooks/groupManage/useGroupForm';
import { CYCLES } from '@/utils/groupForm';

import { FirstDrawFields } from './FirstDrawFields';
import { ScheduleSummary, ScheduleSummarySkeleton } from './ScheduleSummary';

export function DatesStep({ form }: { form: GroupForm }): ReactElement {
  const { t } = useTranslation();
  const dateError = form.getFieldError('startDate');

  return (
    <>
      <Field label={t('groupForm.cycle.label')}>
        <SegmentedControl
          variant="plain"
          options={CYCLES.map((cycle) => ({ value: cycle, label: t(`common.cycles.${cycle}`) }))}
          value={form.values.cycle}
          onChange={(cycle) => form.setValue('cycle', cycle)}
        />
      </Field>
      <FirstDrawFields
        value={form.values}
        error={dateError}
        onChange={({ startDate, drawTime }) => {
          form.setValue('startDate', startDate);
          form.setValue('drawTime', drawTime);
        }}
      />
      {!dateError && (
        <QueryView isInline query={form.preview} skeleton={<ScheduleSummarySkeleton />}>
          {(preview) => <ScheduleSummary {...preview} />}
        </QueryView>
      )}
    </>
  );
}
