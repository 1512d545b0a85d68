import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPayout } from '@/api/generated/sdk.gen';
import type { PayoutDetail } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

const POLL_INTERVAL_MS = 30_000;

/** Polls until the payout is confirmed, which also changes the dashboard and the ledger. */
export function usePayout(payoutId: string): UseQueryResult<PayoutDetail> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.payouts.detail(payoutId),
    queryFn: async ({ signal }) =>
      (await getPayout({ client, signal, path: { id: payoutId } })).data,
    refetchInterval: ({ state }) => state.data?.status !== 'confirmed' && POLL_INTERVAL_MS,
  });

  const isConfirmed = query.data?.status === 'confirmed';
  useEffect(() => {
    if (!isConfirmed) return;
    void queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
    void queryClient.invalidateQueries({ queryKey: queryKeys.ledger.all });
  }, [isConfirmed, queryClient]);

  return query;
}
