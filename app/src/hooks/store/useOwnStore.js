import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { replaceQueryData } from '../../utils/queries';
import { accountKeys } from '../account/useAccount';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

export const ownStoreKeys = { all: ['ownStore'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').OwnStoreResponse>} */
export function useOwnStore(queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: ownStoreKeys.all,
    queryFn: () => api.get('/my-store'),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
    ...queryOptions,
  });
}

export function useUpdateOwnStore(mutationOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('../../services/generated/api').OwnStoreUpdate} changes */
    mutationFn: (changes) => api.patch('/my-store', changes),
    onSuccess: (store) => replaceQueryData(queryClient, ownStoreKeys.all, store),
    ...mutationOptions,
  });
}

export function useSubmitStoreApplication() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('../../services/generated/api').StoreApplication} application */
    mutationFn: (application) => api.put('/my-store/application', application),
    onSuccess: (store) => {
      queryClient.setQueryData(ownStoreKeys.all, store);
      return queryClient.invalidateQueries({ queryKey: accountKeys.all });
    },
    ...INLINE_ERROR,
  });
}
