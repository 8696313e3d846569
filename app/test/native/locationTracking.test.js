import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { startTracking, stopTracking } from '../../src/services/native/locationTracking';
import { secureStorage } from '../../src/services/native/secureStorage';
import { buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { advanceTime, server } from '../support/render';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('../../src/services/native/secureStorage');

const UPLOAD_ROUTE = 'POST /rider/location';
const [[, runTask]] = defineTask.mock.calls;
const OPTIONS = {
  intervalMs: 10_000,
  foregroundService: { notificationTitle: 'Ataba' },
  onReport: jest.fn(),
};

async function deliverFix() {
  const coords = { latitude: 30, longitude: 31, heading: -1 };
  await runTask({ data: { locations: [{ coords, timestamp: Date.now() }] } });
  await advanceTime(0);
}

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
  isRunningInExpoGo.mockReturnValue(false);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  secureStorage.getItem.mockResolvedValue('stored-token');
  server.setRoutes({ [UPLOAD_ROUTE]: { isTrackingRequired: true } });
  await startTracking(OPTIONS);
});

test('tracking runs as a foreground service', () => {
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toBe(
    OPTIONS.foregroundService,
  );
});

test('tracking is refused while location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(startTracking(OPTIONS)).rejects.toThrow('disabled');
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'tracking is refused with the approximate permission %j',
  async (permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    await expect(startTracking(OPTIONS)).rejects.toThrow('approximate');
  },
);

test('the notification permission is requested once, and only on Android', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await startTracking(OPTIONS);
  await startTracking(OPTIONS);

  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a background fix is uploaded with the stored token', async () => {
  await deliverFix();

  expect(server.listRequests(UPLOAD_ROUTE)).toMatchObject([
    { headers: { Authorization: 'Bearer stored-token' }, body: { lat: 30, lng: 31, heading: null } },
  ]);
});

test('a foreground fix goes to the listener', async () => {
  AppState.currentState = 'active';

  await deliverFix();

  expect(OPTIONS.onReport).toHaveBeenCalledWith(expect.objectContaining({ lat: 30, lng: 31 }));
});

test('fixes are throttled to the interval', async () => {
  for (let second = 0; second <= 20; second += 1) {
    await deliverFix();
    await advanceTime(1000);
  }

  expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(3);
});

test.each([
  ['tracking is no longer required', { isTrackingRequired: false }],
  ['the session has ended', buildRefusal('unauthorized', {}, 401)],
  ['the rider is suspended', buildRefusal('forbidden', {}, 403)],
])('the task stops itself when %s', async (_, reply) => {
  server.setRoutes({ [UPLOAD_ROUTE]: reply });

  await deliverFix();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('the task continues after a network error', async () => {
  server.setRoutes({ [UPLOAD_ROUTE]: NETWORK_ERROR });

  await deliverFix();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('in Expo Go, a stop right after a start removes the foreground subscription', async () => {
  const subscription = { remove: jest.fn() };
  isRunningInExpoGo.mockReturnValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);

  await Promise.all([startTracking(OPTIONS), stopTracking()]);

  expect(subscription.remove).toHaveBeenCalled();
});
