import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { accountKeys, useReloadAccount } from './useAccount';

const riderApplicationKeys = { all: [...accountKeys.all, 'riderApplication'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').RiderApplicationResponse>} */
export function useRiderApplication({ enabled }) {
  const api = useApi();
  return useQuery({
    queryKey: riderApplicationKeys.all,
    queryFn: () => api.get('/rider/application'),
    enabled,
  });
}

export function useSubmitRiderApplication() {
  const api = useApi();
  const reloadAccount = useReloadAccount();
  return useMutation({
    /** @param {import('../../services/generated/api').RiderApplicationInput} application */
    mutationFn: (application) => api.put('/rider/application', application),
    onSuccess: reloadAccount,
  });
}
