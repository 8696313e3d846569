import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { useUser } from '../account/useAccount';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

const addressKeys = { all: ['addresses'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').AddressResponse[]>} */
export function useAddresses() {
  const api = useApi();
  const user = useUser();
  return useQuery({
    queryKey: addressKeys.all,
    queryFn: async () => (await api.get('/addresses')).items,
    enabled: user?.role === 'customer',
    ...PERSISTED_QUERY,
  });
}

/** Replaces the address `addressId`, or creates one if that is undefined. */
export function useSaveAddress(addressId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('../../services/generated/api').AddressInput} address */
    mutationFn: (address) =>
      addressId ? api.put(`/addresses/${addressId}`, address) : api.post('/addresses', address),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressKeys.all }),
    ...INLINE_ERROR,
  });
}

export function useDeleteAddress(addressId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/addresses/${addressId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressKeys.all }),
  });
}
