import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { discoverGroups } from '@/api/generated/sdk.gen';
import type { DiscoverGroupsData, Group } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useInfiniteList } from '@/hooks/useInfiniteList';

const PAGE_SIZE = 20;

export type DiscoverFilters = Omit<NonNullable<DiscoverGroupsData['query']>, 'cursor' | 'limit'>;

export function useDiscoverGroups(filters: DiscoverFilters): UseInfiniteQueryResult<Group[]> {
  return useInfiniteList(queryKeys.groups.discover(filters), (request) =>
    discoverGroups({ ...request, query: { ...request.query, ...filters, limit: PAGE_SIZE } }),
  );
}
