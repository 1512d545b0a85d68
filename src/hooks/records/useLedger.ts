import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import { listLedgerItems } from '@/api/generated/sdk.gen';
import type { LedgerPage } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

const PAGE_SIZE = 100;

export interface LedgerFilter {
  groupId?: string;
  from?: string;
  to?: string;
}

export function createLedgerQueryOptions(
  client: Client,
  filter: LedgerFilter,
): UseInfiniteQueryOptions<
  LedgerPage,
  Error,
  InfiniteData<LedgerPage>,
  readonly unknown[],
  string | null
> {
  return {
    queryKey: queryKeys.ledger.list(filter),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filter, cursor: pageParam ?? undefined, limit: PAGE_SIZE };
      return (await listLedgerItems({ client, signal, query })).data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function useLedger(filter: LedgerFilter): UseInfiniteQueryResult<InfiniteData<LedgerPage>> {
  return useInfiniteQuery(createLedgerQueryOptions(useApiClient(), filter));
}
