import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import { STORAGE_KEYS } from '../../src/constants/storageKeys';
import { useStartup } from '../../src/hooks/core/useStartup';
import { i18n } from '../../src/services/i18n';
import { clearUserState } from '../../src/state/persistedStore';
import { useSessionStore } from '../../src/state/sessionStore';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

const USER = { id: 'user-1', role: 'rider' };
const GUEST_SESSION = { token: null, user: null };

const secureStorage = { getItem: jest.fn() };

const saveState = (storageKey, state) =>
  AsyncStorage.setItem(storageKey, JSON.stringify({ state, version: 1 }));

async function launchApp() {
  const { result } = await renderHook(() => useStartup(secureStorage));
  await waitFor(() => expect(result.current).toBe(true));
}

beforeEach(async () => {
  clearUserState();
  await AsyncStorage.clear();
  useFonts.mockReturnValue([true, null]);
  secureStorage.getItem.mockResolvedValue('saved-token');
});

test('a saved session is restored', async () => {
  await saveState(STORAGE_KEYS.session, { user: USER });

  await launchApp();

  expect(useSessionStore.getState()).toEqual({ token: 'saved-token', user: USER });
});

test('a token that outlived an uninstall starts no session', async () => {
  await launchApp();

  expect(useSessionStore.getState()).toEqual(GUEST_SESSION);
});

test('an unreadable keystore starts the app as a guest', async () => {
  await saveState(STORAGE_KEYS.session, { user: USER });
  secureStorage.getItem.mockRejectedValue(new Error('could not decrypt the value'));

  await launchApp();

  expect(useSessionStore.getState()).toEqual(GUEST_SESSION);
});

test('a user without a token leaves no cached data for the guest', async () => {
  await saveState(STORAGE_KEYS.session, { user: USER });
  await AsyncStorage.setItem(STORAGE_KEYS.queryCache, '{}');
  secureStorage.getItem.mockResolvedValue(null);

  await launchApp();

  expect(await AsyncStorage.getItem(STORAGE_KEYS.queryCache)).toBeNull();
});

test('corrupt saved state starts the app as a guest', async () => {
  await AsyncStorage.setItem(STORAGE_KEYS.session, '{"state":');

  await launchApp();

  expect(useSessionStore.getState()).toEqual(GUEST_SESSION);
});

test('the saved language applies before the first render', async () => {
  await saveState(STORAGE_KEYS.settings, { language: 'ar' });

  await launchApp();

  expect(i18n.language).toBe('ar');
});

test('a font that fails to load does not block the launch', async () => {
  useFonts.mockReturnValue([false, new Error('font file is missing')]);

  await expect(launchApp()).resolves.toBeUndefined();
});
