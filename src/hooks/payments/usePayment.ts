import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getPayment } from '@/api/generated/sdk.gen';
import type { Payment } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useAdapters } from '@/platform/AdaptersContext';

import { invalidateBalances } from './invalidateBalances';

const FAST_POLL_COUNT = 60;
const FAST_POLL_INTERVAL_MS = 2_000;
const SLOW_POLL_INTERVAL_MS = 10_000;

/** Follows a payment until its outcome, which it announces and spreads to the other queries. */
export function usePayment(paymentId: string): UseQueryResult<Payment> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { checkoutBrowser, haptics } = useAdapters();
  const paymentQuery = useQuery({
    queryKey: queryKeys.payments.detail(paymentId),
    queryFn: async ({ signal }) =>
      (await getPayment({ client, path: { id: paymentId }, signal })).data,
    refetchInterval({ state }) {
      if (state.data?.status !== 'initiated') return false;
      return state.dataUpdateCount < FAST_POLL_COUNT
        ? FAST_POLL_INTERVAL_MS
        : SLOW_POLL_INTERVAL_MS;
    },
  });

  const status = paymentQuery.data?.status;
  const lastStatus = useRef(status);
  useEffect(() => {
    const hasChanged = lastStatus.current !== undefined && lastStatus.current !== status;
    lastStatus.current = status;
    if (!hasChanged) return;

    invalidateBalances(queryClient);
    if (status === 'confirmed') haptics.notifySuccess();
    else haptics.notifyError();
    // An expired payment's checkout stays open: the member may be completing it, and that counts.
    if (status !== 'expired') void checkoutBrowser.close();
  }, [status, queryClient, checkoutBrowser, haptics]);

  return paymentQuery;
}
