import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { orderKeys, useOrders } from '../orders/useOrders';

/** Returns the rider's unfinished order, or undefined. */
export function useActiveJob() {
  return useOrders({ scope: 'active' }).data?.[0];
}

export function useLeaveJob() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (orderId) => api.delete(`/rider/jobs/${orderId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: orderKeys.all }),
  });
}
