import Ionicons from '@expo/vector-icons/Ionicons';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { STORAGE_KEYS } from '../../constants/storageKeys';
import { clearUserData } from '../../context/session';
import { i18n } from '../../services/i18n';
import { hydrateStores } from '../../state/persistedStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';

const FONTS = {
  ReadexPro_400Regular,
  ReadexPro_500Medium,
  ReadexPro_600SemiBold,
  ReadexPro_700Bold,
  ...Ionicons.font,
};

async function restoreDeviceState(secureStorage) {
  // An unreadable keystore, as after restoring an Android backup, is the same as no token.
  const [token] = await Promise.all([
    secureStorage.getItem(STORAGE_KEYS.token).catch(() => null),
    hydrateStores(),
  ]);
  // The iOS keychain outlives an uninstall, so a token counts only together with its saved user.
  const { user } = useSessionStore.getState();
  if (user && token) useSessionStore.setState({ token });
  else if (user) await clearUserData();
  await i18n.changeLanguage(useSettingsStore.getState().language);
}

/** Loads the fonts and the saved state, without the network. Returns true when the app can render. */
export function useStartup(secureStorage) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    restoreDeviceState(secureStorage).then(() => setIsStateRestored(true));
  }, [secureStorage]);

  return isStateRestored && (areFontsLoaded || Boolean(fontError));
}
