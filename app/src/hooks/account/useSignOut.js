import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { requestConfirmation } from '../../state/overlayStore';
import { useUser } from './useAccount';

/** Returns `confirmSignOut`, which asks and then signs the device out, also while offline. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useServices();
  const user = useUser();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t(`settings.signOut.messages.${user.role}`),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
