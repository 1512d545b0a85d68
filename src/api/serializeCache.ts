import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage row above 2 MB. */
const MAXIMUM_CACHE_BYTES = 1_800_000;

function measureBytes(query: PersistedQuery): number {
  return new TextEncoder().encode(JSON.stringify(query)).length;
}

/** A failed refetch keeps its data. The failure itself is stale after a restart. */
function clearFailure(query: PersistedQuery): PersistedQuery {
  const failure = { error: null, fetchFailureCount: 0, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...failure, status: 'success' } };
}

/** Keeps the first half of an infinite query's pages. Returns null for any other query. */
function dropLaterPages(query: PersistedQuery): PersistedQuery | null {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams || pages.length < 2) {
    return null;
  }
  const pageCount = Math.floor(pages.length / 2);
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...query, state: { ...query.state, data } };
}

/** Serializes the smallest queries first, so that one long list cannot displace all the others. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(clearFailure)
    .map((query) => ({ query, byteCount: measureBytes(query) }))
    .sort((first, second) => first.byteCount - second.byteCount);

  const queries: PersistedQuery[] = [];
  let remainingBytes = MAXIMUM_CACHE_BYTES;
  for (const candidate of candidates) {
    let query: PersistedQuery | null = candidate.query;
    let { byteCount } = candidate;
    while (query && byteCount > remainingBytes) {
      query = dropLaterPages(query);
      byteCount = query ? measureBytes(query) : 0;
    }
    if (query) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
