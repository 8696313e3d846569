import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiClient } from './apiClient';

const PROBE_TIMEOUT_MS = 5000;
export const PROBE_INTERVAL_MS = 5000;

/** Reports connectivity and foreground changes to react-query. Returns a function that stops reporting. */
export function observeConnectivity(apiUrl) {
  const api = createApiClient({ apiUrl, getToken: () => null });
  let probeController = new AbortController();

  // NetInfo's `isInternetReachable` is also false for a request that was suspended with the app, and on Android
  // for any network that Google's own check has not validated. So the server is probed until it answers.
  async function probeServer(signal) {
    if (signal.aborted) return;
    const hasResponse = await api.get('/health', { signal, timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error) => error.status !== null,
    );
    if (signal.aborted) return;
    onlineManager.setOnline(hasResponse);
    if (!hasResponse) setTimeout(() => probeServer(signal), PROBE_INTERVAL_MS);
  }

  function handleNetworkState({ isConnected, isInternetReachable }) {
    probeController.abort();
    probeController = new AbortController();
    if (isConnected && isInternetReachable === false) probeServer(probeController.signal);
    else onlineManager.setOnline(isConnected !== false);
  }

  function handleAppState(appState) {
    focusManager.setFocused(appState === 'active');
    // iOS reports no network change to a suspended app.
    if (appState === 'active') NetInfo.refresh();
  }

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // An error status means that the server is failing, not that the device is offline.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  return () => {
    probeController.abort();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
