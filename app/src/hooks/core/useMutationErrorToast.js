import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '../../state/overlayStore';
import { useErrorMessage } from './useErrorMessage';

/** Spread into the options of a mutation whose screen shows the error itself. */
export const INLINE_ERROR = { meta: { hasInlineError: true } };

/** Shows a toast for every other failed mutation, so that no write fails silently. */
export function useMutationErrorToast() {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        if (action?.type === 'error' && !mutation.meta?.hasInlineError) {
          showToast({ tone: 'error', message: getErrorMessage(action.error) });
        }
      }),
    [queryClient, getErrorMessage],
  );
}
