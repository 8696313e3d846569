import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { flattenPages, updatePages } from '../../utils/queries';
import { useUser } from '../account/useAccount';
import { usePagedQuery } from '../core/usePagedQuery';
import { useRefetchOnEvent } from '../socket/useRefetchOnEvent';

/** @typedef {import('../../services/generated/api').OrderResponse} Order */

const PAGE_SIZES = { active: 200, past: 20 };

export const orderKeys = {
  all: ['orders'],
  lists: ['orders', 'list'],
  list: (scope) => ['orders', 'list', scope],
  detail: (orderId) => ['orders', 'detail', orderId],
  dailySummary: ['orders', 'dailySummary'],
};

function findListedOrder(queryClient, orderId) {
  return queryClient
    .getQueriesData({ queryKey: orderKeys.lists })
    .flatMap(([, pagedData]) => (pagedData ? flattenPages(pagedData) : []))
    .find((order) => order.id === orderId);
}

/** Shows `changedOrder` at once, so that a card does not offer the same action again until its list reloads. */
function cacheOrder(queryClient, changedOrder) {
  const updateOrders = (orders) =>
    orders
      .map((order) => (order.id === changedOrder.id ? changedOrder : order))
      .filter((order) => order.finishedAt === null);
  queryClient.setQueryData(orderKeys.detail(changedOrder.id), changedOrder);
  queryClient.setQueryData(orderKeys.list('active'), (pagedData) => updatePages(pagedData, updateOrders));
}

/** Shows the order from a loaded list until its own response arrives, which also covers being offline. */
export function useOrder(orderId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: orderKeys.detail(orderId),
    /** @returns {Promise<Order>} */
    queryFn: ({ signal }) => api.get(`/orders/${orderId}`, { signal }),
    placeholderData: () => findListedOrder(queryClient, orderId),
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

/** `scope` is 'active' (earliest due first) or 'past' (newest first). The query is disabled for a guest. */
export function useOrders({ scope }) {
  return usePagedQuery({
    queryKey: orderKeys.list(scope),
    path: '/orders',
    params: { scope, limit: PAGE_SIZES[scope] },
    enabled: useUser() !== null,
    refetchInterval: scope === 'active' && REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

/** The active orders followed by the paged past ones, shaped as one query for QueryList. */
export function useAllOrders() {
  const activeQuery = useOrders({ scope: 'active' });
  const pastQuery = useOrders({ scope: 'past' });
  const refetch = () => Promise.all([activeQuery.refetch(), pastQuery.refetch()]);

  if (!activeQuery.data) return { ...activeQuery, refetch };
  if (!pastQuery.data) {
    const isWaitingOffline = pastQuery.isPaused && activeQuery.data.length > 0;
    return { ...(isWaitingOffline ? activeQuery : pastQuery), refetch };
  }
  // An order that has just finished is in both lists until both have reloaded.
  const pastIds = new Set(pastQuery.data.map((order) => order.id));
  const activeOrders = activeQuery.data.filter((order) => !pastIds.has(order.id));
  return { ...pastQuery, refetch, data: [...activeOrders, ...pastQuery.data] };
}

export function useDailyOrderSummary() {
  const api = useApi();
  return useQuery({
    queryKey: orderKeys.dailySummary,
    /** @returns {Promise<import('../../services/generated/api').DailyOrderSummary>} */
    queryFn: () => api.get('/my-store/orders/today'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** A mutation that resolves to the changed order. A refusal usually means that the cached order is stale. */
function useOrderMutation(mutationFn, mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: (order) => {
      if (order) cacheOrder(queryClient, order);
      queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
    ...mutationOptions,
  });
}

/** Mutates with `{ orderId, status, reason, cashCollected, pin }`. */
export function useTransitionOrder(mutationOptions) {
  const api = useApi();
  return useOrderMutation(
    ({ orderId, ...statusUpdate }) => api.patch(`/orders/${orderId}/status`, statusUpdate),
    mutationOptions,
  );
}

/** Mutates with `{ orderId, lineId, replacementItemId, markOutOfStock }`. */
export function useReportMissingItem() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOrderMutation(
    ({ orderId, lineId, ...report }) =>
      api.post(`/my-store/orders/${orderId}/lines/${lineId}/missing`, report),
    // The item's stock may have changed too, which the catalog and every item picker show.
    {
      onSuccess: () => {
        queryClient.invalidateQueries();
      },
    },
  );
}

export function useAnswerReplacement() {
  const api = useApi();
  return useOrderMutation(({ orderId, lineId, isAccepted }) =>
    api.post(`/orders/${orderId}/lines/${lineId}/replacement`, { isAccepted }),
  );
}

/** Keeps every order query current. Mount it once, in the role's navigator. */
export function useOrderEvents() {
  useRefetchOnEvent('order.status', orderKeys.all);
}
