import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import {
  MAX_CACHE_LENGTH,
  PERSISTED_QUERY,
  persistOptions,
  serializeCache,
} from '../../src/services/queryPersistence';

let queryClient;

/** Returns the client of the next launch. */
function restoreClient() {
  const savedCache = serializeCache({ clientState: dehydrate(queryClient, persistOptions.dehydrateOptions) });
  const restoredClient = new QueryClient();
  hydrate(restoredClient, JSON.parse(savedCache).clientState);
  return restoredClient;
}

const listRestoredKeys = () =>
  restoreClient()
    .getQueriesData({})
    .map(([queryKey]) => queryKey);

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  queryClient.setQueryDefaults(['stores'], PERSISTED_QUERY);
});

test('only queries with PERSISTED_QUERY are saved', () => {
  queryClient.setQueryData(['stores'], []);
  queryClient.setQueryData(['quotes'], []);

  expect(listRestoredKeys()).toEqual([['stores']]);
});

test('only the first two pages of a list are saved', () => {
  queryClient.setQueryData(['stores'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });

  expect(restoreClient().getQueryData(['stores'])).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});

test('the oldest query is dropped when the cache exceeds MAX_CACHE_LENGTH', () => {
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH / 2);
  queryClient.setQueryData(['stores', 'old'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['stores', 'new'], largeData, { updatedAt: 2 });

  expect(listRestoredKeys()).toEqual([['stores', 'new']]);
});

test('a query whose refetch failed is restored with its data and no error', async () => {
  queryClient.setQueryData(['stores'], ['store-1']);
  await queryClient.prefetchQuery({
    queryKey: ['stores'],
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  expect(restoreClient().getQueryState(['stores'])).toMatchObject({ status: 'success', data: ['store-1'] });
});
