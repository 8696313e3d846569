import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';

import AppShell from '../../src/components/layout/AppShell';
import StackNavigator from '../../src/navigation/StackNavigator';
import { i18n } from '../../src/services/i18n';
import { queryClient } from '../../src/services/queryClient';
import { useDestinationStore } from '../../src/state/destinationStore';
import { useOverlayStore } from '../../src/state/overlayStore';
import { clearUserState } from '../../src/state/persistedStore';
import { useSessionStore } from '../../src/state/sessionStore';
import { useSettingsStore } from '../../src/state/settingsStore';
import { createFakeAdapters } from './fakeAdapters';
import { buildConfig, CAIRO } from './fixtures';
import { buildPage, createInMemoryServer } from './inMemoryServer';
import { createScriptedSocketServer } from './scriptedSocketServer';

export const API_URL = 'https://api.example.org';

const Stack = createNativeStackNavigator();

// These are replaced before each test.
export let server;
export let socketServer;
export let adapters;

notifyManager.setScheduler((notifyObservers) => Promise.resolve().then(notifyObservers));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T10:00:00Z') });
  adapters = createFakeAdapters();
  socketServer = createScriptedSocketServer();
  server = createInMemoryServer();
  server.setRoutes({
    'GET /config': () => buildConfig(),
    'GET /cities': buildPage([CAIRO]),
    'GET /me': () => useSessionStore.getState().user,
  });
  onlineManager.setOnline(true);
  clearUserState();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  useDestinationStore.setState({ city: CAIRO });
  useSettingsStore.setState({ language: 'en', theme: 'system', unsavedChanges: null });
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  expect(server.violations).toEqual([]);
});

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders `element` inside the app's providers, signed in as `user` if one is given. */
export async function renderInShell(element, { user = null, language = 'en' } = {}) {
  useSessionStore.setState({ user, token: user && 'session-token' });
  useSettingsStore.setState({ language });
  await i18n.changeLanguage(language);
  await render(
    <AppShell apiUrl={API_URL} adapters={adapters}>
      {element}
    </AppShell>,
  );
  await advanceTime(0);
}

/** Renders one screen. `navigationActions` collects its attempts to navigate to other screens. */
export async function renderScreen(ScreenComponent, { params, ...shellOptions } = {}) {
  const navigationActions = [];
  await renderInShell(
    <NavigationContainer
      onUnhandledAction={({ type, payload }) => navigationActions.push({ type, ...payload })}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    shellOptions,
  );
  return { navigationActions };
}

/** Renders a stack of `screens` that starts at the first one, signed in as `user`. */
export function renderStack(screens, user) {
  return renderInShell(
    <NavigationContainer>
      <StackNavigator screens={screens} />
    </NavigationContainer>,
    { user },
  );
}
