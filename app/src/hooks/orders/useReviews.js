import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { flattenPages } from '../../utils/queries';
import { storeKeys } from '../browse/useStores';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { usePagedQuery } from '../core/usePagedQuery';
import { useServerTime } from '../core/useServerTime';
import { orderKeys } from './useOrders';

const EDIT_CHECK_INTERVAL_MS = 60_000;

const reviewKeys = { all: ['reviews'], forStore: (storeId) => ['reviews', storeId] };

/** @param {{ pages: import('../../services/generated/api').StoreReviewPage[] }} pagedData */
const selectReviews = (pagedData) => ({
  summary: pagedData.pages[0].summary,
  items: flattenPages(pagedData),
});

/** Returns the paged query of a store's reviews, with the rating `summary` beside its `data`. */
export function useStoreReviews(storeId) {
  const query = usePagedQuery({
    queryKey: reviewKeys.forStore(storeId),
    path: `/stores/${storeId}/reviews`,
    select: selectReviews,
  });
  return { ...query, data: query.data?.items, summary: query.data?.summary };
}

/** Creates the review of the order, or replaces the content of `reviewId` if that is given. */
export function useSaveReview({ orderId, reviewId }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('../../services/generated/api').ReviewUpdate} content */
    mutationFn: (content) =>
      reviewId ? api.put(`/reviews/${reviewId}`, content) : api.post('/reviews', { ...content, orderId }),
    onSuccess: () => {
      for (const queryKey of [orderKeys.all, reviewKeys.all, storeKeys.all]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
    ...INLINE_ERROR,
  });
}

export function useIsReviewEditable(review) {
  return useServerTime(EDIT_CHECK_INTERVAL_MS) < Date.parse(review.editableUntil);
}
