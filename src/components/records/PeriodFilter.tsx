import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Sheet } from '@/components/ui';
import { formatPeriod, type PeriodChoice } from '@/utils/records/periods';

import { PeriodPicker } from './PeriodPicker';

interface PeriodFilterProps {
  /** Undefined is any date. */
  value: PeriodChoice | undefined;
  onChange: (choice: PeriodChoice | undefined) => void;
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  /** The choice in the open sheet. */
  const [draft, setDraft] = useState<PeriodChoice>();

  function applyChoice(choice: PeriodChoice | undefined): void {
    setDraft(undefined);
    onChange(choice);
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={
          typeof value === 'object'
            ? formatPeriod(t, value)
            : t(`ledger.periods.${value ?? 'anyDate'}`)
        }
        isSelected={value !== undefined}
        onPress={() => setDraft(value ?? 'thisMonth')}
      />
      <Sheet
        isVisible={draft !== undefined}
        onClose={() => setDraft(undefined)}
        title={t('ledger.dates')}
        footer={
          <>
            <Button label={t('ledger.showDates')} onPress={() => applyChoice(draft)} />
            {value && (
              <Button
                label={t('ledger.periods.anyDate')}
                variant="text"
                onPress={() => applyChoice(undefined)}
              />
            )}
          </>
        }
      >
        {draft && <PeriodPicker value={draft} onChange={setDraft} />}
      </Sheet>
    </>
  );
}
