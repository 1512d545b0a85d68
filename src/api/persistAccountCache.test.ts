import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { FakeStorage } from '../../test/fakes/FakeStorage';
import { createQueryClient } from './createQueryClient';
import { type AccountCache, persistAccountCache } from './persistAccountCache';
import { queryKeys } from './queryKeys';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

let storage: FakeStorage;
let queryClient: QueryClient;
let cache: AccountCache;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  queryClient = createQueryClient();
  cache = persistAccountCache(queryClient, storage, 'first-user');
  await cache.restored;
});

afterEach(() => {
  jest.useRealTimers();
});

async function restoreQueryClient(userId = 'first-user'): Promise<QueryClient> {
  await jest.advanceTimersByTimeAsync(2_000);
  const restoredClient = createQueryClient();
  await persistAccountCache(restoredClient, storage, userId).restored;
  return restoredClient;
}

function storeLongLedger(): void {
  const pages = Array.from({ length: 50 }, () => ({ items: 'እቁብ'.repeat(10_000) }));
  queryClient.setQueryData(queryKeys.ledger.all, {
    pages,
    pageParams: pages.map((_, index) => index),
  });
}

it("restores an account's queries", async () => {
  queryClient.setQueryData(queryKeys.dashboard, { totalSaved: 500 });

  expect((await restoreQueryClient()).getQueryData(queryKeys.dashboard)).toEqual({
    totalSaved: 500,
  });
});

it("does not restore another account's queries", async () => {
  queryClient.setQueryData(queryKeys.dashboard, { totalSaved: 500 });

  expect(
    (await restoreQueryClient('second-user')).getQueryData(queryKeys.dashboard),
  ).toBeUndefined();
});

it('restores the data of a query whose refetch failed, without the error', async () => {
  queryClient.setQueryData(queryKeys.dashboard, { totalSaved: 500 });
  await queryClient.prefetchQuery({
    queryKey: queryKeys.dashboard,
    queryFn: () => Promise.reject(new Error('The refetch failed.')),
  });

  expect((await restoreQueryClient()).getQueryState(queryKeys.dashboard)).toMatchObject({
    data: { totalSaved: 500 },
    error: null,
  });
});

it('does not persist a payment preview', async () => {
  const queryKey = queryKeys.paymentPreview({ amount: 500 });
  queryClient.setQueryData(queryKey, { previewHash: 'hash' });

  expect((await restoreQueryClient()).getQueryData(queryKey)).toBeUndefined();
});

it("stays below Android's row limit", async () => {
  storeLongLedger();
  await jest.advanceTimersByTimeAsync(2_000);

  const [storedCache = ''] = storage.items.values();
  expect(Buffer.byteLength(storedCache)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('keeps the first pages of a list that is too long to store', async () => {
  storeLongLedger();

  const ledger = (await restoreQueryClient()).getQueryData<InfiniteData<unknown>>(
    queryKeys.ledger.all,
  );
  expect(ledger?.pageParams).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

it('cancels a throttled write when erased', async () => {
  queryClient.setQueryData(queryKeys.dashboard, { totalSaved: 500 });

  await cache.erase();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(storage.items.size).toBe(0);
});
