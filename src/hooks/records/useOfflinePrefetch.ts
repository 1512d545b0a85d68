import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { createDueRoundsQueryOptions } from '@/hooks/dues/useDueRounds';
import { createGroupBalancesQueryOptions } from '@/hooks/dues/useGroupBalances';
import { createMyGroupsQueryOptions } from '@/hooks/groups/useMyGroups';
import { useApiClient } from '@/hooks/useApiClient';
import { useIsOnline } from '@/hooks/useIsOnline';

import { createLedgerQueryOptions } from './useLedger';

/** Limits the mobile data spent on tabs that nobody opens. An invalidated query is always stale. */
const STALE_TIME_MS = 10 * 60_000;

/**
 * Caches the first pages of the Groups, Pay and Ledger tabs, so that they open offline. It runs
 * after each dashboard response, and so never delays Home.
 */
export function useOfflinePrefetch(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { dataUpdatedAt, isFetchedAfterMount } = useDashboard();

  useEffect(() => {
    // Anything can change during an outage, however short.
    if (!isOnline) void queryClient.invalidateQueries({ refetchType: 'none' });
  }, [isOnline, queryClient]);

  useEffect(() => {
    if (!isFetchedAfterMount) return;

    // An open tab refetches by itself, and must keep the pages that it has scrolled to.
    function isInactive({ queryKey }: { queryKey: QueryKey }): boolean {
      return !queryClient.getQueryCache().find({ queryKey, type: 'active' });
    }

    const groups = createMyGroupsQueryOptions(client);
    const balances = createGroupBalancesQueryOptions(client);
    const dues = createDueRoundsQueryOptions(client);
    const ledger = createLedgerQueryOptions(client, {});
    if (isInactive(groups)) void queryClient.prefetchQuery({ ...groups, staleTime: STALE_TIME_MS });
    if (isInactive(balances))
      void queryClient.prefetchQuery({ ...balances, staleTime: STALE_TIME_MS });
    if (isInactive(dues))
      void queryClient.prefetchInfiniteQuery({ ...dues, staleTime: STALE_TIME_MS, pages: 1 });
    if (isInactive(ledger)) {
      void queryClient.prefetchInfiniteQuery({ ...ledger, staleTime: STALE_TIME_MS, pages: 2 });
    }
  }, [client, dataUpdatedAt, isFetchedAfterMount, queryClient]);
}
