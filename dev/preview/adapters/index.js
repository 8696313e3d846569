import { Asset } from 'expo-asset';

import { browser } from './browser';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { location } from './location';
import MapView from './MapView';

const alertSound = {
  startLoop() {
    const audio = new Audio(Asset.fromModule(require('../../../app/assets/alert.wav')).uri);
    audio.loop = true;
    // Browsers refuse to play before the first interaction with the page.
    audio.play().catch(() => {});
    return () => audio.pause();
  },
};

const appearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const sharing = {
  shareText: (message) => navigator.clipboard.writeText(message),

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

export const previewAdapters = {
  alertSound,
  appearance,
  browser,
  filePicker,
  location,
  secureStorage,
  sharing,
  DateTimePicker,
  MapView,
};
