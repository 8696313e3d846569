import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters, useApi } from '../../context/ServicesContext';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { useCheckoutStore } from '../../state/checkoutStore';
import { useUser } from '../account/useAccount';
import { useConfig } from '../core/useConfig';

const paymentMethodKeys = { all: ['paymentMethods'] };

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../services/generated/api').PaymentMethodResponse[]>} */
export function usePaymentMethods() {
  const api = useApi();
  return useQuery({
    queryKey: paymentMethodKeys.all,
    queryFn: async () => (await api.get('/payment-methods')).items,
    enabled: useUser() !== null,
    ...PERSISTED_QUERY,
  });
}

/** `selectedMethod` is null for cash, which is also the fallback when the last choice is no longer usable. */
export function usePaymentChoice() {
  const configQuery = useConfig();
  const methodsQuery = usePaymentMethods();
  const { paymentMethodId, setChoices } = useCheckoutStore();
  const payMethods = configQuery.data?.payMethods ?? ['cash'];
  const savedMethods = (methodsQuery.data ?? []).filter((method) => payMethods.includes(method.type));
  return {
    payMethods,
    savedMethods,
    selectedMethod: savedMethods.find((method) => method.id === paymentMethodId) ?? null,
    selectMethod: (method) => setChoices({ paymentMethodId: method?.id ?? null }),
    isLoading: configQuery.isLoading || methodsQuery.isLoading,
    hasLoadFailed: configQuery.isLoadingError || methodsQuery.isLoadingError,
    reloadMethods: () => Promise.all([configQuery.refetch(), methodsQuery.refetch()]),
  };
}

/** Mutates with 'card' or 'wallet'. Resolves to the saved method, or null if the gateway's page was closed. */
export function useAddPaymentMethod() {
  const api = useApi();
  const { browser } = useAdapters();
  const queryClient = useQueryClient();

  async function addMethod(type) {
    const { url, setupToken } = await api.post('/payment-setups', { type, returnUrl: browser.returnUrl });
    const isCompleted = await browser.openSession(url);
    return isCompleted ? api.post('/payment-methods', { type, setupToken }) : null;
  }

  return useMutation({
    mutationFn: addMethod,
    onSettled: () => queryClient.invalidateQueries({ queryKey: paymentMethodKeys.all }),
  });
}

export function useRemovePaymentMethod() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (methodId) => api.delete(`/payment-methods/${methodId}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: paymentMethodKeys.all }),
  });
}
