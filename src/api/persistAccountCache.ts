import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/platform/adapters';
import { QUERY_CACHE_KEY_PREFIX } from '@/platform/storageKeys';

import { serializeCache } from './serializeCache';

/** Raise it when a release changes the shape of a cached response. */
const CACHE_VERSION = '1';
const MAXIMUM_QUERY_AGE_MS = 90 * 24 * 60 * 60_000;

export interface AccountCache {
  /** Resolves once the stored queries are in `queryClient`, or found unreadable and discarded. */
  restored: Promise<void>;
  stopPersisting(): void;
  /** Stops persisting, cancels a throttled write and removes the stored queries. */
  erase(): Promise<void>;
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAXIMUM_QUERY_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isTransient;
}

export function persistAccountCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): AccountCache {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY_PREFIX + userId,
    serialize: serializeCache,
  });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAXIMUM_QUERY_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  });
  return {
    restored: restoration.catch(() => undefined),
    stopPersisting,
    async erase() {
      stopPersisting();
      await persister.removeClient();
    },
  };
}
