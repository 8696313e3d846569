import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ServicesContext';
import { ADMIN_KEY, useAdminMutation } from '../admin/useAdminMutation';
import { INLINE_ERROR } from '../core/useMutationErrorToast';

const getRulePath = (cityId) => `/admin/cities/${cityId}/reward-rule`;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').RewardRuleResponse>} */
export function useRewardRule(cityId) {
  const api = useApi();
  return useQuery({
    queryKey: [ADMIN_KEY, 'rewardRule', cityId],
    queryFn: () => api.get(getRulePath(cityId)),
  });
}

export function useUpdateRewardRule(cityId) {
  const api = useApi();
  return useAdminMutation({
    /** @param {import('../../services/generated/api').RewardRuleInput} rule */
    mutationFn: (rule) => api.put(getRulePath(cityId), rule),
    ...INLINE_ERROR,
  });
}
