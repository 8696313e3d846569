import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { useSocketEvent } from '../socket/useSocketEvent';

const problemKeys = { forOrder: (orderId) => ['problems', orderId] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').ProblemResponse[]>} */
export function useOwnProblems(orderId) {
  const api = useApi();
  const query = useQuery({
    queryKey: problemKeys.forOrder(orderId),
    queryFn: async () => (await api.get(`/orders/${orderId}/problems`)).items,
    refetchInterval: ({ state }) =>
      state.data?.some((problem) => !problem.resolvedAt) ? REFETCH_INTERVAL_MS : false,
  });

  useSocketEvent('problem.resolved', (event) => {
    if (event.orderId === orderId) query.refetch();
  });

  return query;
}

export function useReportProblem(orderId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('../../services/generated/api').ProblemInput} problem */
    mutationFn: (problem) => api.post(`/orders/${orderId}/problems`, problem),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: problemKeys.forOrder(orderId) });
    },
  });
}
