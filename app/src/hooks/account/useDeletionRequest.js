import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { useReloadAccount } from './useAccount';

const deletionRequestKeys = { all: ['deletionRequest'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').DeletionRequestResponse>} */
export function useDeletionRequest() {
  const api = useApi();
  return useQuery({
    queryKey: deletionRequestKeys.all,
    queryFn: () => api.get('/deletion-requests/current'),
  });
}

export function useRequestDeletion() {
  const api = useApi();
  const queryClient = useQueryClient();
  const reloadAccount = useReloadAccount();
  return useMutation({
    mutationFn: () => api.post('/deletion-requests'),
    onSuccess: (deletionRequest) => {
      queryClient.setQueryData(deletionRequestKeys.all, deletionRequest);
      return reloadAccount();
    },
  });
}

export function useWithdrawDeletion() {
  const api = useApi();
  const reloadAccount = useReloadAccount();
  return useMutation({
    mutationFn: () => api.delete('/deletion-requests/current'),
    onSuccess: reloadAccount,
  });
}
