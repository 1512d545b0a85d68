import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, PickerField, Row, Stack } from '@/components/ui';
import { useAdapters } from '@/platform/AdaptersContext';
import { spacing } from '@/theme';
import { formatLongDate, getToday } from '@/utils/dates';
import {
  type Period,
  PERIOD_PRESETS,
  type PeriodChoice,
  resolvePeriod,
  setPeriodEnd,
} from '@/utils/records/periods';

interface PeriodPickerProps {
  value: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [openEnd, setOpenEnd] = useState<keyof Period | null>(null);
  const today = getToday();
  const period = resolvePeriod(value, today);

  function renderField(end: keyof Period, label: string): ReactElement {
    return (
      <>
        <PickerField
          label={label}
          icon="calendar-outline"
          value={formatLongDate(t, period[end])}
          onPress={() => setOpenEnd(openEnd === end ? null : end)}
        />
        {openEnd === end && (
          <DateTimePicker
            mode="date"
            value={period[end]}
            maximumDate={today}
            accessibilityLabel={label}
            onChange={(date) => onChange(setPeriodEnd(period, end, date))}
            onClose={() => setOpenEnd(null)}
          />
        )}
      </>
    );
  }

  return (
    <Stack>
      <Row gap="sm" isWrapping>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            style={styles.preset}
            label={t(`ledger.periods.${preset}`)}
            isSelected={value === preset}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      {renderField('from', t('ledger.firstDay'))}
      {renderField('to', t('ledger.lastDay'))}
    </Stack>
  );
}

// Two presets share each line.
const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '42%', paddingHorizontal: spacing.sm },
});
