import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createStatement } from '@/api/generated/sdk.gen';
import type { LedgerPage } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useApiClient } from '@/hooks/useApiClient';
import {
  buildStatementCopy,
  type CachedPeriod,
  getStatementFileStem,
  selectPeriodItems,
} from '@/utils/records/buildStatementCopy';
import type { Period } from '@/utils/records/periods';

import type { DocumentSource } from './useDocumentActions';
import type { LedgerFilter } from './useLedger';

interface Statement {
  source: DocumentSource;
  /** Returns null unless the cache holds every item of the period. */
  findCachedPeriod(): CachedPeriod | null;
}

export function useStatement(period: Period): Statement {
  const { t } = useTranslation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const memberName = useCurrentUser().data?.displayName ?? '';
  // Each statement takes a receipt number, so sharing after downloading reuses the first one.
  const receiptIdsByFileName = useRef(new Map<string, string>());

  function readCachedLedger(filter: LedgerFilter): CachedPeriod | null {
    const state = queryClient.getQueryState<InfiniteData<LedgerPage>>(
      queryKeys.ledger.list(filter),
    );
    if (!state?.data) return null;
    const { pages } = state.data;
    const items = selectPeriodItems(pages, period);
    const totals = filter === period ? pages[0]?.totals : undefined;
    return items && { items, totals, updatedAt: state.dataUpdatedAt };
  }

  function findCachedPeriod(): CachedPeriod | null {
    const periodLedger = readCachedLedger(period);
    const wholeLedger = readCachedLedger({});
    // Only the period's own ledger has its totals, but it can predate the latest payment.
    const isPeriodLedgerCurrent =
      (periodLedger?.items.length ?? -1) >= (wholeLedger?.items.length ?? 0);
    return isPeriodLedgerCurrent ? periodLedger : wholeLedger;
  }

  const source: DocumentSource = {
    async resolveDocument() {
      const fileName = `${getStatementFileStem(period)}.pdf`;
      const receiptId =
        receiptIdsByFileName.current.get(fileName) ??
        (await createStatement({ client, body: period })).data.id;
      receiptIdsByFileName.current.set(fileName, receiptId);
      return { receiptId, fileName };
    },
    buildCopy() {
      const cachedPeriod = findCachedPeriod();
      return cachedPeriod && buildStatementCopy(t, memberName, period, cachedPeriod);
    },
  };
  return { source, findCachedPeriod };
}
