import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import AppShell from './src/components/layout/AppShell';
import { useStartup } from './src/hooks/core/useStartup';
import RootNavigator from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

export default function App({ apiUrl, adapters }) {
  const isReady = useStartup(adapters.secureStorage);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppShell apiUrl={apiUrl} adapters={adapters}>
      <RootNavigator />
    </AppShell>
  );
}
