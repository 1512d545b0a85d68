import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

export type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => Promise<unknown> };

/**
 * Returns a list's `onEndReached` handler. A list reports its end only once for each content
 * length, so a report during a refetch is kept until that refetch ends.
 */
export function useNextPageLoader(pagination: Pagination | undefined): () => void {
  const isDeferred = useRef(false);

  function loadNextPage(): void {
    isDeferred.current = Boolean(pagination?.isFetching && !pagination.isFetchingNextPage);
    if (pagination?.hasNextPage && !pagination.isFetching && !pagination.isFetchNextPageError) {
      void pagination.fetchNextPage();
    }
  }

  useEffect(() => {
    if (isDeferred.current) loadNextPage();
  });

  return loadNextPage;
}
