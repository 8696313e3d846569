import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { walletKeys } from './useWallet';

/** The mutation takes the typed code. Its caller shows the error. */
export function useApplyReferralCode() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => api.put('/me/referrer', { code }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: walletKeys.all }),
    ...INLINE_ERROR,
  });
}
