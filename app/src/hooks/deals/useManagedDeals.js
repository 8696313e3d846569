import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { ADMIN_KEY } from '../admin/useAdminMutation';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { usePagedQuery } from '../core/usePagedQuery';

/** @typedef {import('../../services/generated/api').ManagedCouponResponse} ManagedCoupon */
/** @typedef {import('../../services/generated/api').ManagedFlashSaleResponse} ManagedFlashSale */

/** The collections that the hooks below take as `path`. */
export const dealPaths = {
  storeCoupons: '/my-store/coupons',
  platformCoupons: (cityId) => `/admin/cities/${cityId}/coupons`,
  cityStoreCoupons: (cityId) => `/admin/cities/${cityId}/store-coupons`,
  flashSales: (cityId) => `/admin/cities/${cityId}/flash-sales`,
};

const managedDealKeys = { all: ['managedDeals'], list: (path, scope) => ['managedDeals', path, scope] };

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<ManagedCoupon[] | ManagedFlashSale[]>} */
export function useManagedDeals(path, scope) {
  return usePagedQuery({
    queryKey: managedDealKeys.list(path, scope),
    path,
    params: { scope },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function useDealMutation(mutationFn, mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      // An admin's change also adds to the audit log.
      queryClient.invalidateQueries({ queryKey: [ADMIN_KEY], refetchType: 'none' });
      return queryClient.invalidateQueries({ queryKey: managedDealKeys.all });
    },
    ...mutationOptions,
  });
}

/** Mutates with the request body. It updates the deal `dealId`, or creates one if that is undefined. */
export function useSaveDeal(path, dealId) {
  const api = useApi();
  return useDealMutation(
    (dealInput) => (dealId ? api.put(`${path}/${dealId}`, dealInput) : api.post(path, dealInput)),
    INLINE_ERROR,
  );
}

export function useEndDeal(path, dealId) {
  const api = useApi();
  return useDealMutation(() => api.post(`${path}/${dealId}/end`));
}

export function useRevokeCoupon(cityId, couponId) {
  const api = useApi();
  return useDealMutation(() => api.post(`${dealPaths.cityStoreCoupons(cityId)}/${couponId}/revoke`));
}
