import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { useUser } from '../account/useAccount';
import { useDestination } from '../addresses/useDestination';
import { usePagedQuery } from '../core/usePagedQuery';
import { useSocketEvent } from '../socket/useSocketEvent';

export const walletKeys = {
  all: ['wallet'],
  summary: (cityId) => ['wallet', 'summary', cityId],
  entries: ['wallet', 'entries'],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').WalletResponse>} */
export function useWallet() {
  const api = useApi();
  const user = useUser();
  const queryClient = useQueryClient();
  const { city } = useDestination();

  // Placement, cancellation, delivery and refunds all change the balances.
  useSocketEvent('order.status', () => queryClient.invalidateQueries({ queryKey: walletKeys.all }));

  return useQuery({
    queryKey: walletKeys.summary(city.id),
    queryFn: () => api.get('/wallet', { params: { cityId: city.id } }),
    enabled: user !== null,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').LedgerEntryResponse[]>} */
export function useLedgerEntries() {
  return usePagedQuery({ queryKey: walletKeys.entries, path: '/wallet/entries', ...PERSISTED_QUERY });
}
