import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistics } from '@/components/ui';
import type { useLedger } from '@/hooks/records/useLedger';
import { describeTotals } from '@/utils/records/ledger';

const UNKNOWN_AMOUNT = '–';

/** The totals of a ledger query, for the green header. They keep their place while unknown. */
export function LedgerTotals({ query }: { query: ReturnType<typeof useLedger> }): ReactElement {
  const { t } = useTranslation();
  const totals = query.data?.pages[0]?.totals;
  const unknownTotals = [t('ledger.totals.paid'), t('ledger.totals.received')].map((label) => ({
    label,
    value: UNKNOWN_AMOUNT,
  }));
  return <Statistics items={totals ? describeTotals(t, totals) : unknownTotals} />;
}
