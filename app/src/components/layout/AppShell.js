import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider } from '../../context/ServicesContext';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useAccountSync } from '../../hooks/account/useAccount';
import { useSessionRevocation } from '../../hooks/account/useSessionRevocation';
import { useConfig } from '../../hooks/core/useConfig';
import { useMutationErrorToast } from '../../hooks/core/useMutationErrorToast';
import { useSystemAppearance } from '../../hooks/core/useSystemAppearance';
import { useSocketConnection } from '../../hooks/socket/useSocketConnection';
import { observeConnectivity } from '../../services/connectivity';
import { queryClient } from '../../services/queryClient';
import { persistOptions } from '../../services/queryPersistence';
import OverlayHost from '../overlays/OverlayHost';
import ErrorBoundary from '../states/ErrorBoundary';

function RootView({ children }) {
  const { colors, direction, isDark } = useTheme();
  useSystemAppearance();
  useConfig();
  useAccountSync();
  useSessionRevocation();
  useSocketConnection();
  useMutationErrorToast();

  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayHost>
        <ErrorBoundary>{children}</ErrorBoundary>
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

/** The providers and app-wide behavior that surround the navigator. */
export default function AppShell({ apiUrl, adapters, children }) {
  useEffect(() => observeConnectivity(apiUrl), [apiUrl]);

  return (
    <ServicesProvider apiUrl={apiUrl} adapters={adapters}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SafeAreaProvider>
          <ThemeProvider>
            <RootView>{children}</RootView>
          </ThemeProvider>
        </SafeAreaProvider>
      </PersistQueryClientProvider>
    </ServicesProvider>
  );
}
