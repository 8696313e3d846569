import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { STORAGE_KEYS } from '../constants/storageKeys';

// Increment when the shape of a persisted response changes; a cache of another version is discarded.
const CACHE_VERSION = '2';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_PAGE_COUNT = 2;
// Android cannot read an AsyncStorage value above 2 MB, and Arabic takes two bytes per character.
export const MAX_CACHE_LENGTH = 900_000;

/** Spread into the options of a query whose data is shown offline. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: MAX_AGE_MS };

function truncatePages(data) {
  if (!data?.pages) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH characters. */
export function serializeCache(persistedClient) {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const query of newestFirst) {
    const state = { ...query.state, data: truncatePages(query.state.data), status: 'success', error: null };
    const savedQuery = { ...query, state };
    const { length } = JSON.stringify(savedQuery);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(savedQuery);
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEYS.queryCache,
    serialize: serializeCache,
  }),
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  // A query whose refetch failed still has data worth keeping.
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
};
