import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { getServerTime } from '../../services/serverClock';
import { calculateSaleRefetchDelay } from '../../utils/browse/menu';
import { flattenPages } from '../../utils/queries';
import { useDestination } from '../addresses/useDestination';
import { usePagedQuery } from '../core/usePagedQuery';

export const MENU_PAGE_SIZE = 200;

export const storeKeys = {
  all: ['stores'],
  list: (filters) => ['stores', 'list', filters],
  detail: (storeId, point) => ['stores', 'detail', storeId, point],
  items: (storeId, filters) => ['stores', 'items', storeId, filters],
  item: (storeId, itemId) => ['stores', 'item', storeId, itemId],
  itemSearch: (filters) => ['stores', 'itemSearch', filters],
  recommended: (area) => ['stores', 'recommended', area],
};

// Search results are not saved, so that typing does not evict menus from the offline cache.
const getPersistence = ({ q }) => (q ? {} : PERSISTED_QUERY);

/** These lists are paged by rank, so an entry repeats if the ranking changes between two pages. */
function listUniqueEntries(pagedData) {
  const entries = flattenPages(pagedData);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

const getSaleRefetchDelay = ({ state }) =>
  calculateSaleRefetchDelay(state.data ? flattenPages(state.data) : [], getServerTime());

/** Returns the `{ cityId, lat, lng }` that the customer browses from. */
export function useDeliveryArea() {
  const { city, point } = useDestination();
  return { cityId: city.id, ...point };
}

/**
 * `filters` are the query parameters of GET /stores; `cityId` is required.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').StoreResponse[]>}
 */
export function useStores(filters, queryOptions) {
  return usePagedQuery({
    queryKey: storeKeys.list(filters),
    path: '/stores',
    params: filters,
    select: listUniqueEntries,
    ...getPersistence(filters),
    ...queryOptions,
  });
}

/** Returns the stores that deliver to the customer: the open ones, then the closed ones, each nearest first. */
export function useNearbyStores() {
  return useStores({ ...useDeliveryArea(), openFirst: true }, { subscribed: useIsFocused() });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').RecommendedStore[]>} */
export function useRecommendedStores() {
  const api = useApi();
  const area = useDeliveryArea();
  return useQuery({
    queryKey: storeKeys.recommended(area),
    queryFn: async () => (await api.get('/recommendations', { params: area })).items,
    // A tab stays mounted, so resubscribing on focus is what reloads stale data.
    subscribed: useIsFocused(),
    ...PERSISTED_QUERY,
  });
}

/**
 * The store's distance and delivery time are to the customer's destination.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').StoreDetailResponse>}
 */
export function useStore(storeId) {
  const api = useApi();
  const { point } = useDestination();
  return useQuery({
    queryKey: storeKeys.detail(storeId, point),
    queryFn: () => api.get(`/stores/${storeId}`, { params: { ...point } }),
    enabled: Boolean(storeId),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').ItemResponse[]>} */
export function useStoreItems(storeId, { q, sectionId, limit } = {}) {
  const filters = { q: q || undefined, sectionId: sectionId ?? undefined, limit };
  return usePagedQuery({
    queryKey: storeKeys.items(storeId, filters),
    path: `/stores/${storeId}/items`,
    params: filters,
    select: listUniqueEntries,
    refetchInterval: getSaleRefetchDelay,
    ...getPersistence(filters),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').ItemResponse>} */
export function useStoreItem(storeId, itemId) {
  const api = useApi();
  return useQuery({
    queryKey: storeKeys.item(storeId, itemId),
    queryFn: () => api.get(`/stores/${storeId}/items/${itemId}`),
    enabled: Boolean(itemId),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').ItemSearchResult[]>} */
export function useItemSearch(filters) {
  return usePagedQuery({
    queryKey: storeKeys.itemSearch(filters),
    path: '/items',
    params: filters,
    select: listUniqueEntries,
    refetchInterval: getSaleRefetchDelay,
  });
}
