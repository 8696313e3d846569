import { useApi } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';
import { ADMIN_KEY, useAdminMutation } from './useAdminMutation';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').AdminReviewResponse[]>} */
export function useAdminReviews({ storeId, isHidden }) {
  const params = { storeId, isHidden };
  return usePagedQuery({ queryKey: [ADMIN_KEY, 'reviews', params], path: '/admin/reviews', params });
}

export function useSetReviewHidden(reviewId, mutationOptions) {
  const api = useApi();
  return useAdminMutation({
    mutationFn: (isHidden) => api.put(`/admin/reviews/${reviewId}/visibility`, { isHidden }),
    ...mutationOptions,
  });
}
