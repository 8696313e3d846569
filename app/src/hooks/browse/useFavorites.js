import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { useUser } from '../account/useAccount';
import { useDestination } from '../addresses/useDestination';
import { storeKeys } from './useStores';

const FAVORITES_KEY = [...storeKeys.all, 'favorites'];

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').StoreResponse[]>} */
export function useFavoriteStores(queryOptions) {
  const api = useApi();
  const { point } = useDestination();
  return useQuery({
    queryKey: [...FAVORITES_KEY, point],
    queryFn: async ({ signal }) => (await api.get('/favorites', { params: point, signal })).items,
    enabled: useUser() !== null,
    placeholderData: keepPreviousData,
    ...PERSISTED_QUERY,
    ...queryOptions,
  });
}

export function useIsFavorite(storeId) {
  const isSignedIn = useUser() !== null;
  const { data: isFavorite = false } = useFavoriteStores({
    select: (stores) => stores.some((store) => store.id === storeId),
    // Every store card observes the list, and scrolling mounts new cards.
    refetchOnMount: false,
  });
  return isSignedIn && isFavorite;
}

/** Mutates with `{ store, isFavorite }`. The list changes at once, and changes back if the request fails. */
export function useSetFavorite() {
  const api = useApi();
  const queryClient = useQueryClient();

  function updateCachedList(store, isFavorite) {
    queryClient.setQueriesData({ queryKey: FAVORITES_KEY }, (stores = []) => {
      const otherStores = stores.filter(({ id }) => id !== store.id);
      return isFavorite ? [store, ...otherStores] : otherStores;
    });
  }

  return useMutation({
    mutationKey: FAVORITES_KEY,
    // Mutations of one scope run in sequence, so quick taps reach the server in order.
    scope: { id: 'favorites' },
    mutationFn: ({ store, isFavorite }) => api[isFavorite ? 'put' : 'delete'](`/favorites/${store.id}`),
    onMutate: async ({ store, isFavorite }) => {
      await queryClient.cancelQueries({ queryKey: FAVORITES_KEY });
      updateCachedList(store, isFavorite);
    },
    onError: (_error, { store, isFavorite }) => updateCachedList(store, !isFavorite),
    onSettled: () => {
      const isLastMutation = queryClient.isMutating({ mutationKey: FAVORITES_KEY }) === 1;
      if (isLastMutation) queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
    },
  });
}
