import { alertSound } from './alertSound';
import { appearance } from './appearance';
import { browser } from './browser';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { location } from './location';
import MapView, { isMapAvailable } from './MapView';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const nativeAdapters = {
  alertSound,
  appearance,
  browser,
  filePicker,
  location,
  secureStorage,
  sharing,
  DateTimePicker,
  MapView: isMapAvailable ? MapView : null,
};
