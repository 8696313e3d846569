import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { startTracking, stopTracking } from './locationTracking';

/** Returns 'granted', 'undetermined' if the system prompt can be shown, or 'denied' if only Settings can help. */
function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const location = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  startTracking,
  stopTracking,

  async getCurrentPoint() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
