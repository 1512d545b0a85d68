import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui';
import type { FirstDraw } from '@/hooks/groupManage/useGroupActions';
import { useAdapters } from '@/platform/AdaptersContext';
import { addDays, formatWeekdayDate, getToday } from '@/utils/dates';
import { toEthiopianTime } from '@/utils/ethiopianTime';

const MAX_START_DELAY_DAYS = 365;

interface FirstDrawFieldsProps {
  value: FirstDraw;
  onChange: (value: FirstDraw) => void;
  error?: string;
}

/** The start date and the draw time, each with the platform's picker. */
export function FirstDrawFields({ value, onChange, error }: FirstDrawFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [openPicker, setOpenPicker] = useState<'date' | 'time'>();
  const { startDate, drawTime } = value;
  const today = getToday();
  const ethiopianTime = toEthiopianTime(drawTime);

  function togglePicker(picker: 'date' | 'time'): void {
    setOpenPicker(picker === openPicker ? undefined : picker);
  }

  return (
    <>
      <PickerField
        label={t('groupForm.startDate.label')}
        hint={t('groupForm.startDate.hint')}
        error={error}
        icon="calendar-outline"
        value={formatWeekdayDate(t, startDate)}
        onPress={() => togglePicker('date')}
      />
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          accessibilityLabel={t('groupForm.startDate.label')}
          value={startDate}
          minimumDate={today}
          maximumDate={addDays(today, MAX_START_DELAY_DAYS)}
          onChange={(date) => onChange({ startDate: date, drawTime })}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
      <PickerField
        label={t('groupForm.drawTime.label')}
        hint={t(`groupForm.drawTime.hint.${ethiopianTime.period}`, { time: ethiopianTime.time })}
        icon="time-outline"
        value={drawTime}
        onPress={() => togglePicker('time')}
      />
      {openPicker === 'time' && (
        <DateTimePicker
          mode="time"
          accessibilityLabel={t('groupForm.drawTime.label')}
          value={drawTime}
          onChange={(time) => onChange({ startDate, drawTime: time })}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </>
  );
}
