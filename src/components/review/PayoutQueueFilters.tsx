import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueTotal } from '@/api/generated/types.gen';
import { Card, Chip, ChipRow, Stack, Statistics } from '@/components/ui';
import type { QueueFilter } from '@/hooks/review/usePayoutQueue';
import { formatMoney } from '@/utils/money';

const STAGES = ['pending', 'sent', 'held'] as const;
const KINDS = ['pot', 'refund'] as const;

interface PayoutQueueFiltersProps {
  filter: QueueFilter;
  totals: QueueTotal[] | undefined;
  onChange: (filter: QueueFilter) => void;
}

/** The filter chips, and the count and sum of everything that they select. */
export function PayoutQueueFilters({
  filter,
  totals = [],
  onChange,
}: PayoutQueueFiltersProps): ReactElement {
  const { t } = useTranslation();
  const selectedTotals = totals.filter(
    ({ kind, stage }) => (filter.kind ?? kind) === kind && (filter.stage ?? stage) === stage,
  );
  const payoutCount = selectedTotals.reduce((sum, total) => sum + total.payoutCount, 0);
  const amount = selectedTotals.reduce((sum, total) => sum + total.amount, 0);

  return (
    <Stack>
      <ChipRow>
        <Chip
          label={t('reviewQueue.all')}
          isSelected={!filter.stage && !filter.kind}
          onPress={() => onChange({})}
        />
        {STAGES.map((stage) => (
          <Chip
            key={stage}
            label={t(`reviewQueue.stages.${stage}`)}
            isSelected={filter.stage === stage}
            onPress={() =>
              onChange({ ...filter, stage: filter.stage === stage ? undefined : stage })
            }
          />
        ))}
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`reviewQueue.kinds.${kind}`)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ ...filter, kind: filter.kind === kind ? undefined : kind })}
          />
        ))}
      </ChipRow>
      {payoutCount > 0 && (
        <Card>
          <Statistics
            variant="plain"
            items={[
              { label: t('reviewQueue.totalCount'), value: String(payoutCount) },
              { label: t('reviewQueue.totalAmount'), value: formatMoney(t, amount) },
            ]}
          />
        </Card>
      )}
    </Stack>
  );
}
