import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

export const ORDER_PATHS = { goods: '/orders', parcel: '/parcels' };

export const quoteKeys = {
  all: ['quotes'],
  cart: (cartInput) => ['quotes', 'cart', cartInput],
  order: (kind, input) => ['quotes', kind, input],
  slots: (storeId) => ['quotes', 'slots', storeId],
};

// Prices and slots are dropped as soon as no screen shows them.
const UNCACHED_QUERY = { staleTime: 0, gcTime: 0, refetchInterval: REFETCH_INTERVAL_MS };

/** Returns `{ data, refusal, query }`. Earlier data is void after a refusal, or a change while offline. */
function buildQuoteResult(query) {
  const refusal = query.error && !query.error.isTransient ? query.error : null;
  const isOutdated = refusal !== null || (query.isPlaceholderData && query.isPaused);
  return { data: isOutdated ? undefined : query.data, refusal, query };
}

/** The data is a CartPreviewResponse with `linesByKey`, its lines by the key of the cart's `lines`. */
export function useCartPreview(cartInput, lines) {
  const api = useApi();

  async function fetchPreview({ signal }) {
    /** @type {import('../../services/generated/api').CartPreviewResponse} */
    const preview = await api.post('/cart/preview', cartInput, { signal });
    const entries = lines.map(({ key, qty }, index) => [key, { ...preview.lines[index], qty }]);
    return { ...preview, linesByKey: Object.fromEntries(entries) };
  }

  const query = useQuery({
    queryKey: quoteKeys.cart(cartInput),
    queryFn: fetchPreview,
    placeholderData: keepPreviousData,
    ...UNCACHED_QUERY,
  });
  return buildQuoteResult(query);
}

export function useQuote(kind, input, { enabled = true } = {}) {
  const api = useApi();
  const query = useQuery({
    queryKey: quoteKeys.order(kind, input),
    /** @returns {Promise<import('../../services/generated/api').QuoteResponse>} */
    queryFn: ({ signal }) => api.post(`${ORDER_PATHS[kind]}/quote`, input, { signal }),
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
    ...UNCACHED_QUERY,
  });
  return buildQuoteResult(query);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').SlotPage>} */
export function useSlots(storeId) {
  const api = useApi();
  return useQuery({
    queryKey: quoteKeys.slots(storeId),
    queryFn: () => api.get(`/stores/${storeId}/slots`),
    ...UNCACHED_QUERY,
  });
}

export function useApplyCoupon(cartInput) {
  const api = useApi();
  return useMutation({
    mutationFn: (couponCode) => api.post('/coupons/apply', { ...cartInput, couponCode }),
    ...INLINE_ERROR,
  });
}

/** Has the server check a parcel's details, so that a refusal appears beside its field before checkout. */
export function useValidateParcel() {
  const api = useApi();
  return useMutation({ mutationFn: (parcel) => api.post('/parcels/quote', parcel), ...INLINE_ERROR });
}
