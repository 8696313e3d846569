import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';

import buildAppConfig from '../../app.config';
import { alertSound } from '../../src/services/native/alertSound';
import { appearance } from '../../src/services/native/appearance';
import { browser } from '../../src/services/native/browser';
import { filePicker } from '../../src/services/native/filePicker';
import { location } from '../../src/services/native/location';
import { secureStorage } from '../../src/services/native/secureStorage';
import { sharing } from '../../src/services/native/sharing';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-web-browser');

test('the alert plays in a loop', () => {
  const player = { play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);

  alertSound.startLoop();

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('stopping the alert releases its player', () => {
  const player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const stopSound = alertSound.startLoop();

  stopSound();

  expect(player.release).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('the %s theme sets the %s color scheme', (theme, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setTheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test.each([
  ['success', true],
  ['cancel', false],
  ['dismiss', false],
])('a browser session that ends with %s resolves to %p', async (type, expectedResult) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await browser.openSession('https://gateway.example.org')).toBe(expectedResult);
});

test('the return URL has the scheme that the app registers', () => {
  expect(browser.returnUrl.split(':')[0]).toBe(buildAppConfig().scheme);
});

test('a photo with no file name still gives a complete form part', async () => {
  const asset = { uri: 'file:///1.jpg', mimeType: 'image/jpeg', fileName: null, fileSize: 900 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect(await filePicker.pickPhoto()).toEqual({
    name: 'photo',
    size: 900,
    formPart: { uri: 'file:///1.jpg', name: 'photo', type: 'image/jpeg' },
  });
});

test('a document of unknown type gets a generic one, which Android requires for an upload', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///items', name: 'items', size: 40 }] });

  expect((await filePicker.pickDocument()).formPart.type).toBe('application/octet-stream');
});

test.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['pickDocument', getDocumentAsync],
])('a cancelled %s resolves to null', async (methodName, openPicker) => {
  openPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker[methodName]()).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the location permission %j is %s', async (permission, expectedState) => {
  getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getPermission()).toBe(expectedState);
});

test('a position is converted to a point', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: 31 } });

  expect(await location.getCurrentPoint()).toEqual({ lat: 30, lng: 31 });
});

test('a secret is stored so that it is readable while the screen is locked', async () => {
  await secureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlock' });
});

test('shared content is written to the file that the share sheet opens', async () => {
  const file = { uri: 'file:///catalog.csv', write: jest.fn() };
  const bytes = Uint8Array.of(1, 2);
  File.mockReturnValue(file);

  await sharing.shareFile({ fileName: 'catalog.csv', mimeType: 'text/csv', content: bytes.buffer });

  expect(file.write).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});
