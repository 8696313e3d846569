import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';
import { ADMIN_KEY, useAdminMutation } from './useAdminMutation';

const POLL_INTERVAL_MS = 10_000;

const ACTION_REQUESTS = {
  assign_rider: (orderId) => ({ method: 'post', url: `/admin/orders/${orderId}/offers` }),
  unassign_rider: (orderId) => ({ method: 'delete', url: `/admin/orders/${orderId}/rider` }),
  waive_pin: (orderId) => ({ method: 'delete', url: `/admin/orders/${orderId}/pin` }),
  refund: (orderId) => ({ method: 'post', url: `/admin/orders/${orderId}/refunds` }),
  retry_payment: (orderId) => ({ method: 'post', url: `/admin/orders/${orderId}/payment-retries` }),
  approve_pay: (orderId) => ({ method: 'post', url: `/admin/orders/${orderId}/cancellation-pay` }),
  cancel: (orderId) => ({ method: 'patch', url: `/orders/${orderId}/status` }),
};

/** Admins get no socket events, so the visible screen polls. */
function usePolledQuery(path, isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: [ADMIN_KEY, path],
    queryFn: ({ signal }) => api.get(path, { signal }),
    enabled: useIsFocused() && isEnabled,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').LiveBoardResponse>} */
export function useLiveBoard(cityId) {
  return usePolledQuery(`/admin/cities/${cityId}/live-board`, cityId !== undefined);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').AdminOrderResponse>} */
export function useAdminOrder(orderId) {
  return usePolledQuery(`/admin/orders/${orderId}`);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').RiderCandidatePage>} */
export function useRiderCandidates(orderId) {
  return usePolledQuery(`/admin/orders/${orderId}/rider-candidates`);
}

export function useOrderSearch({ cityId, q, onlyActive }) {
  const params = { cityId, q, onlyActive };
  return usePagedQuery({
    queryKey: [ADMIN_KEY, 'orders', params],
    path: '/admin/orders',
    params,
    staleTime: 0,
  });
}

/** `action` is a key of ACTION_REQUESTS. Mutate with the request's body, if it has one. */
export function useOrderAction(orderId, action, mutationOptions) {
  const api = useApi();
  return useAdminMutation({
    mutationFn: (data) => api.request({ ...ACTION_REQUESTS[action](orderId), data }),
    ...mutationOptions,
  });
}

export function useResolveProblem(problemId, mutationOptions) {
  const api = useApi();
  return useAdminMutation({
    mutationFn: (resolution) => api.post(`/admin/problems/${problemId}/resolution`, { resolution }),
    ...mutationOptions,
  });
}
