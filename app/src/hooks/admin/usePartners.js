import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { usePagedQuery } from '../core/usePagedQuery';
import { useAdminCities } from './useAdminCities';
import { ADMIN_KEY, useAdminMutation } from './useAdminMutation';

/** @typedef {'stores' | 'riders'} PartnerKind */

/** @returns {import('../../services/generated/api').PartnerCounts} */
export function getPartnerCounts(city, kind) {
  return kind === 'stores' ? city.storeCounts : city.riderCounts;
}

/** Returns the number of applications that await a decision in all cities, as `{ stores, riders }`. */
export function usePendingCounts() {
  const { data: cities = [] } = useAdminCities();
  const countPending = (kind) => cities.reduce((sum, city) => sum + getPartnerCounts(city, kind).pending, 0);
  return { stores: countPending('stores'), riders: countPending('riders') };
}

/** @param {PartnerKind} kind */
export function usePartners(kind, { cityId, status, q }) {
  const params = { cityId, status, q };
  return usePagedQuery({
    queryKey: [ADMIN_KEY, kind, params],
    path: `/admin/${kind}`,
    params,
    refetchInterval: status === 'pending' && REFETCH_INTERVAL_MS,
  });
}

/** The pending applications of all cities. They reload together with their counts, also on focus. */
export function useApplications(kind) {
  const applicationsQuery = usePartners(kind, { status: 'pending' });
  const { refetch: refetchApplications } = applicationsQuery;
  const { refetch: refetchCounts } = useAdminCities();
  const refetch = useCallback(
    () => Promise.all([refetchApplications(), refetchCounts()]),
    [refetchApplications, refetchCounts],
  );

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return { ...applicationsQuery, refetch };
}

export function useUpdatePartnerStatus(kind, partnerId, mutationOptions) {
  const api = useApi();
  return useAdminMutation({
    /** @param {import('../../services/generated/api').ApprovalUpdate} update */
    mutationFn: (update) => api.patch(`/admin/${kind}/${partnerId}/status`, update),
    ...mutationOptions,
  });
}
