import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import type { DiscoverFilters } from '@/hooks/groups/useDiscoverGroups';
import { CYCLES } from '@/utils/groupForm';
import { formatAmount, formatMoney } from '@/utils/money';

import { AmountRangeSheet, type AmountRange } from './AmountRangeSheet';
import { OptionSheet } from './OptionSheet';

const SEAT_COUNTS = [undefined, 2, 3, 5, 10];

function formatRange(t: TFunction, { minAmount, maxAmount }: AmountRange): string {
  if (minAmount && maxAmount) {
    return t('groups.filters.amountBetween', {
      minimum: formatAmount(minAmount),
      maximum: formatMoney(t, maxAmount),
    });
  }
  if (minAmount) return t('groups.filters.amountFrom', { amount: formatMoney(t, minAmount) });
  if (maxAmount) return t('groups.filters.amountUpTo', { amount: formatMoney(t, maxAmount) });
  return t('groups.filters.amount');
}

interface DiscoverFilterChipsProps {
  filters: DiscoverFilters;
  onChange: (filters: DiscoverFilters) => void;
}

export function DiscoverFilterChips({ filters, onChange }: DiscoverFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'cycle' | 'amount' | 'seats' | null>(null);
  const { cycle, minAmount, maxAmount, minAvailableShareCount } = filters;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function formatCycle(value: DiscoverFilters['cycle']): string {
    return value ? t(`common.cycles.${value}`) : t('groups.filters.anyCycle');
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={formatCycle(cycle)}
          isSelected={Boolean(cycle)}
          onPress={() => setOpenSheet('cycle')}
        />
        <Chip
          label={formatRange(t, filters)}
          isSelected={Boolean(minAmount ?? maxAmount)}
          onPress={() => setOpenSheet('amount')}
        />
        <Chip
          label={
            minAvailableShareCount
              ? t('groups.filters.minSeats', { number: minAvailableShareCount })
              : t('groups.filters.seats')
          }
          isSelected={Boolean(minAvailableShareCount)}
          onPress={() => setOpenSheet('seats')}
        />
      </ChipRow>
      <OptionSheet
        isVisible={openSheet === 'cycle'}
        onClose={closeSheet}
        title={t('groups.filters.cycleTitle')}
        options={[undefined, ...CYCLES].map((value) => ({ value, label: formatCycle(value) }))}
        value={cycle}
        onChange={(value) => onChange({ ...filters, cycle: value })}
      />
      {openSheet === 'amount' && (
        <AmountRangeSheet
          range={filters}
          onChange={(range) => onChange({ ...filters, ...range })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'seats'}
        onClose={closeSheet}
        title={t('groups.filters.seats')}
        options={SEAT_COUNTS.map((value) => ({
          value,
          label: value
            ? t('groups.filters.minSeats', { number: value })
            : t('groups.filters.anySeats'),
        }))}
        value={minAvailableShareCount}
        onChange={(value) => onChange({ ...filters, minAvailableShareCount: value })}
      />
    </>
  );
}
