import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { API_URL } from '../../constants/environment';
import { REPORT_INTERVALS_MS } from '../../constants/riderTracking';
import { STORAGE_KEYS } from '../../constants/storageKeys';
import { createApiClient } from '../apiClient';
import { getServerTime } from '../serverClock';
import { secureStorage } from './secureStorage';

const TASK_NAME = 'ataba.riderLocation';
// `timeInterval` applies only on Android; iOS delivers about one fix a second. handleFix throttles both.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 5000, distanceInterval: 0 };
const FIX_JITTER_MS = 500;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

// Null when the system runs the task without the app's screens.
let trackingOptions = null;
let lastReportTimestamp = 0;
let foregroundSubscription = null;
let hasRequestedNotifications = false;
let lastOperation = Promise.resolve();

/** Runs `operation` after the previous one, so that a stop cannot overtake a start. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function buildReport({ coords, timestamp }) {
  const fixAgeMs = Date.now() - timestamp;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown heading as -1.
    heading: coords.heading >= 0 ? coords.heading : null,
    at: new Date(getServerTime() - fixAgeMs).toISOString(),
  };
}

async function uploadReport(report) {
  const token = await secureStorage.getItem(STORAGE_KEYS.token);
  if (!token) {
    await stopTracking();
    return;
  }
  const api = createApiClient({ apiUrl: API_URL, getToken: () => token, onUnauthorized: stopTracking });
  try {
    const { isTrackingRequired } = await api.post('/rider/location', report);
    if (!isTrackingRequired) await stopTracking();
  } catch (error) {
    // After any other failure, the next report supersedes this one.
    if (error.code === 'forbidden') await stopTracking();
  }
}

async function handleFix(fix) {
  const intervalMs = trackingOptions?.intervalMs ?? REPORT_INTERVALS_MS.onJob;
  if (Math.abs(fix.timestamp - lastReportTimestamp) < intervalMs - FIX_JITTER_MS) return;
  lastReportTimestamp = fix.timestamp;
  // The socket's timers are suspended in the background, so reports go over HTTP there.
  if (trackingOptions && AppState.currentState === 'active') trackingOptions.onReport(buildReport(fix));
  else await uploadReport(buildReport(fix));
}

async function assertPreciseLocation() {
  // Android would start without an error and then deliver no fix.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('location services are disabled');
  // An approximate fix is kilometers off, which would misprice offers and misplace the rider on the map.
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced')
    throw new Error('location permission is limited to approximate accuracy');
}

/** Android hides the foreground service's notification without this permission. Tracking works either way. */
async function requestNotificationPermission() {
  const isRequired = Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
  // Requested once per launch, because the prompt ends with a return to the foreground, which restarts tracking.
  if (!isRequired || hasRequestedNotifications) return;
  hasRequestedNotifications = true;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

defineTask(TASK_NAME, async ({ data }) => {
  const latestFix = data?.locations?.at(-1);
  if (latestFix) await handleFix(latestFix);
});

/**
 * Starts or reconfigures tracking, which continues with the screen off. Call it while the app is visible.
 * `options` is `{ intervalMs, foregroundService, onReport }`; `onReport` receives the reports while the app is active.
 */
export function startTracking(options) {
  trackingOptions = options;
  lastReportTimestamp = 0;
  return enqueueOperation(async () => {
    await assertPreciseLocation();
    if (isRunningInExpoGo()) {
      foregroundSubscription ??= await Location.watchPositionAsync(FIX_OPTIONS, handleFix);
      return;
    }
    await requestNotificationPermission();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: options.foregroundService,
    });
  });
}

export function stopTracking() {
  trackingOptions = null;
  return enqueueOperation(async () => {
    if (isRunningInExpoGo()) {
      foregroundSubscription?.remove();
      foregroundSubscription = null;
    } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}
