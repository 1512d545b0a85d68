import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listQueuedPayouts, listQueueTotals } from '@/api/generated/sdk.gen';
import type { PayoutKind, QueuedPayout, QueueStage, QueueTotal } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useInfiniteList } from '@/hooks/useInfiniteList';

export interface QueueFilter {
  kind?: PayoutKind;
  stage?: QueueStage;
}

export function usePayoutQueue(filter: QueueFilter): UseInfiniteQueryResult<QueuedPayout[]> {
  return useInfiniteList(queryKeys.review.payouts(filter), (request) =>
    listQueuedPayouts({ ...request, query: { ...request.query, ...filter } }),
  );
}

export function useQueueTotals(): UseQueryResult<QueueTotal[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.review.payoutTotals,
    queryFn: async ({ signal }) => (await listQueueTotals({ client, signal })).data.items,
  });
}
