import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import type { Page } from '@/api/pagination';

import { useApiClient } from './useApiClient';
import { useIsOnline } from './useIsOnline';

interface PageRequest {
  client: Client;
  signal: AbortSignal;
  query: { cursor?: string };
}

function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Loads a list page by page, as one array. After a change of key, it shows the old items meanwhile. */
export function useInfiniteList<Item>(
  queryKey: QueryKey,
  fetchPage: (request: PageRequest) => Promise<{ data: Page<Item> }>,
): UseInfiniteQueryResult<Item[]> {
  const client = useApiClient();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await fetchPage({ client, signal, query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Item>,
    // Offline, the old items would stay under the new filter indefinitely.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
