import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getReceipt } from '@/api/generated/sdk.gen';
import type { Receipt } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

/** A receipt's figures never change, so components that mount together can share one request. */
const STALE_TIME_MS = 60_000;

export function useReceipt(receiptId: string): UseQueryResult<Receipt> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.receipts.detail(receiptId),
    queryFn: async ({ signal }) =>
      (await getReceipt({ client, signal, path: { id: receiptId } })).data,
    staleTime: STALE_TIME_MS,
  });
}
