import { QueryClient } from '@tanstack/react-query';

import { type ApiError, isApiError } from './ApiError';
import { TRANSIENT_QUERY_KEYS } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError | Error;
    queryMeta: { isTransient?: boolean };
  }
}

const MAXIMUM_RETRY_COUNT = 2;
const TRANSIENT_RETENTION_MS = 5 * 60_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTemporary = isApiError(error) && (error.status === null || error.status >= 500);
  return isTemporary && failureCount < MAXIMUM_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A query that is garbage-collected would also leave the persisted cache.
      queries: { gcTime: Infinity, refetchOnReconnect: 'always', retry: shouldRetryQuery },
      // The default mode would queue a mutation, such as a payment, until the network returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const queryKey of TRANSIENT_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, {
      gcTime: TRANSIENT_RETENTION_MS,
      meta: { isTransient: true },
    });
  }
  return queryClient;
}
