import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { requestConfirmation } from '../../state/overlayStore';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { useUser } from './useAccount';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** `confirmSignOut` asks first. The device is then signed out and cleared even if the server is unreachable. */
export function useSignOut() {
  const { t } = useTranslation();
  const { api, endSession } = useServices();
  const user = useUser();
  const signOut = useMutation({
    mutationFn: () => api.delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: endSession,
    ...INLINE_ERROR,
  });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t(`settings.signOut.messages.${user.role}`),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}
