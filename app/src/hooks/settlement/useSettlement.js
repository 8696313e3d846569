import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { ADMIN_KEY, useAdminMutation } from '../admin/useAdminMutation';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { usePagedQuery } from '../core/usePagedQuery';

/** @typedef {import('../../services/generated/api').SettlementAccount} SettlementAccount */

const buildKey = (...parts) => [ADMIN_KEY, 'settlement', ...parts];
const getAccountPath = (partyId) => `/admin/settlement-accounts/${partyId}`;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').SettlementTotals>} */
export function useSettlementTotals(cityId) {
  const api = useApi();
  return useQuery({
    queryKey: buildKey('totals', cityId),
    queryFn: () => api.get(`/admin/cities/${cityId}/settlement`),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<SettlementAccount[]>} */
export function useSettlementAccounts(cityId, { party, q }) {
  return usePagedQuery({
    queryKey: buildKey('accounts', cityId, party, q),
    path: `/admin/cities/${cityId}/settlement-accounts`,
    params: { party, q },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<SettlementAccount>} */
export function useSettlementAccount(partyId) {
  const api = useApi();
  return useQuery({
    queryKey: buildKey('account', partyId),
    queryFn: () => api.get(getAccountPath(partyId)),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').SettlementEntryResponse[]>} */
export function useSettlementEntries(partyId) {
  return usePagedQuery({
    queryKey: buildKey('entries', partyId),
    path: `${getAccountPath(partyId)}/entries`,
  });
}

export function useRecordTransfer(partyId) {
  const api = useApi();
  return useAdminMutation({
    /** @param {import('../../services/generated/api').TransferInput} transfer */
    mutationFn: (transfer) => api.post(`${getAccountPath(partyId)}/transfers`, transfer),
    ...INLINE_ERROR,
  });
}
