import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { useSessionStore } from '../../state/sessionStore';
import { replaceQueryData } from '../../utils/queries';
import { useSocketEvent } from '../socket/useSocketEvent';

export const accountKeys = { all: ['account'] };

/** @returns {import('../../services/generated/api').UserResponse | null} null for a guest */
export function useUser() {
  return useSessionStore((state) => state.user);
}

/** Ignores a response that arrives after its user has signed out. */
function saveUser(user) {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** Keeps the saved user equal to the server's. Invalidate `accountKeys.all` to reload it. */
export function useAccountSync() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const { data: user, refetch } = useQuery({
    queryKey: accountKeys.all,
    queryFn: () => api.get('/me'),
    enabled: isSignedIn,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    if (user) saveUser(user);
  }, [user]);

  // An approval, a suspension or a deletion request also changes the user's store or rider status.
  useSocketEvent('account.changed', () => queryClient.invalidateQueries());
  useSocketEvent('connect', () => refetch());
}

export function useReloadAccount() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: accountKeys.all });
}

export function useUpdateAccount(mutationOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run one at a time, so an earlier response cannot replace a later one.
    scope: { id: 'account' },
    /** @param {import('../../services/generated/api').UserUpdate} changes */
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: async (user) => {
      await replaceQueryData(queryClient, accountKeys.all, user);
      saveUser(user);
    },
    ...mutationOptions,
  });
}
