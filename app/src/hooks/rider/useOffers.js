import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ServicesContext';
import { getServerTime } from '../../services/serverClock';
import { orderKeys } from '../orders/useOrders';
import { riderKeys, useRiderStatus } from './useRider';

// Shorter than an offer's 45 s, so that a rider whose socket is down still sees each one.
const OFFER_REFETCH_INTERVAL_MS = 15_000;

/** Its `data` is the open offers, the earliest to expire first. */
export function useOffers() {
  const api = useApi();
  const isAvailable = useRiderStatus().data?.isAvailable ?? false;
  return useQuery({
    queryKey: riderKeys.offers,
    /** @returns {Promise<import('../../services/generated/api').OfferResponse[]>} */
    queryFn: async ({ signal }) => (await api.get('/rider/offers', { signal })).items,
    refetchInterval: isAvailable && OFFER_REFETCH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
}

/** Removes each of `offers` from the cache when it expires, also while offline. Mount it once. */
export function useOfferExpiry(offers) {
  const queryClient = useQueryClient();
  const [firstOffer] = offers;

  useEffect(() => {
    if (!firstOffer) return undefined;
    const removeOffer = () =>
      queryClient.setQueryData(riderKeys.offers, (items) => items?.filter(({ id }) => id !== firstOffer.id));
    const timer = setTimeout(removeOffer, Math.max(0, Date.parse(firstOffer.expiresAt) - getServerTime()));
    return () => clearTimeout(timer);
  }, [queryClient, firstOffer]);
}

/** `onAccepted` runs once the new job has loaded. */
export function useAcceptOffer(onAccepted) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (offerId) => api.post(`/rider/offers/${offerId}/accept`),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: orderKeys.all });
      onAccepted();
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: riderKeys.all });
    },
  });
}

export function useDeclineOffer() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (offerId) => api.post(`/rider/offers/${offerId}/decline`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: riderKeys.offers }),
  });
}
