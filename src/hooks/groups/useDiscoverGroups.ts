import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { discoverGroups } from '@/api/generated/sdk.gen';
import type { DiscoverGroupsData, Group } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

const PAGE_SIZE = 20;

export type DiscoverFilters = Omit<NonNullable<DiscoverGroupsData['query']>, 'cursor' | 'limit'>;

export function useDiscoverGroups(filters: DiscoverFilters): UseInfiniteQueryResult<Group[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: queryKeys.groups.discover(filters),
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await discoverGroups({ client, signal, query: { ...filters, cursor, limit: PAGE_SIZE } }))
        .data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
