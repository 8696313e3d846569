import { useEffect } from 'react';

import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useIsOnline } from '../core/useIsOnline';
import { INLINE_ERROR } from '../core/useMutationErrorToast';
import { useUpdateAccount, useUser } from './useAccount';

/** Keeps the language and theme of the device and of the account equal. A choice made on the device wins. */
export function useSettingsSync() {
  const isSignedIn = useUser() !== null;
  const isOnline = useIsOnline();
  const { unsavedChanges, markChangesSaved, applyAccountSettings } = useSettingsStore();
  // A failed save shows no error: the device already has the change, and sends it again after reconnecting.
  const { mutate: updateAccount } = useUpdateAccount(INLINE_ERROR);

  useEffect(() => {
    if (isSignedIn && isOnline && unsavedChanges) {
      updateAccount(unsavedChanges, { onSuccess: () => markChangesSaved(unsavedChanges) });
    }
  }, [isSignedIn, isOnline, unsavedChanges, updateAccount, markChangesSaved]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        const hasChanged = user?.language !== previousUser?.language || user?.theme !== previousUser?.theme;
        if (user && hasChanged) applyAccountSettings(user);
      }),
    [applyAccountSettings],
  );
}
