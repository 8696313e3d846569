import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { replaceQueryData } from '../../utils/queries';
import { usePagedQuery } from '../core/usePagedQuery';
import { useRefetchOnEvent } from '../socket/useRefetchOnEvent';

export const riderKeys = {
  all: ['rider'],
  status: ['rider', 'status'],
  offers: ['rider', 'offers'],
  week: (weeksAgo) => ['rider', 'week', weeksAgo],
  entries: (period) => ['rider', 'entries', period],
};

export function useRiderStatus() {
  const api = useApi();
  return useQuery({
    queryKey: riderKeys.status,
    /** @returns {Promise<import('../../services/generated/api').RiderStatusResponse>} */
    queryFn: ({ signal }) => api.get('/rider/status', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

export function useUpdateAvailability() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isAvailable) => api.put('/rider/availability', { isAvailable }),
    onSuccess: (status) => replaceQueryData(queryClient, riderKeys.status, status),
  });
}

export function useEarningsWeek(weeksAgo) {
  const api = useApi();
  return useQuery({
    queryKey: riderKeys.week(weeksAgo),
    /** @returns {Promise<import('../../services/generated/api').EarningsWeekResponse>} */
    queryFn: ({ signal }) => api.get('/rider/earnings', { params: { weeksAgo }, signal }),
    ...PERSISTED_QUERY,
  });
}

/** `period` is `{ firstDate, dayCount }`. */
export function useEarningEntries(period) {
  return usePagedQuery({
    queryKey: riderKeys.entries(period),
    path: '/rider/earnings/entries',
    params: period,
    ...PERSISTED_QUERY,
  });
}

/** Keeps the rider's status, offers and earnings current. Mount it once. */
export function useRiderEvents() {
  useRefetchOnEvent('rider.changed', riderKeys.all);
}
