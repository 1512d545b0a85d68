import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import { listDues } from '@/api/generated/sdk.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { type DueRound, mergeDueRounds, toDueRound } from '@/utils/dueRounds';

const PAGE_SIZE = 200;

interface DueRoundPage {
  rounds: DueRound[];
  nextCursor: string | null;
}

/** The last round can continue on the next page, so it is withheld until that page is loaded. */
function joinPages({ pages }: InfiniteData<DueRoundPage>): DueRound[] {
  const rounds = mergeDueRounds(pages.flatMap((page) => page.rounds));
  return pages.at(-1)?.nextCursor ? rounds.slice(0, -1) : rounds;
}

export function createDueRoundsQueryOptions(
  client: Client,
  groupIds: readonly string[] = [],
): UseInfiniteQueryOptions<DueRoundPage, Error, DueRound[], QueryKey, string | undefined> {
  return {
    queryKey: queryKeys.dueRounds(groupIds),
    async queryFn({ pageParam: cursor, signal }) {
      const query = { groupIds: groupIds.join(',') || undefined, cursor, limit: PAGE_SIZE };
      const { items, nextCursor } = (await listDues({ client, query, signal })).data;
      return { rounds: mergeDueRounds(items.map(toDueRound)), nextCursor };
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  };
}

/** The member's open dues in priority order, one item for each round. No ids means all groups. */
export function useDueRounds(groupIds: readonly string[]): UseInfiniteQueryResult<DueRound[]> {
  return useInfiniteQuery(createDueRoundsQueryOptions(useApiClient(), groupIds));
}
