import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import App from '../../app/App';
import { ART } from '../../app/src/constants/art';
import { queryClient } from '../../app/src/services/queryClient';
import { useSettingsStore } from '../../app/src/state/settingsStore';
import { previewAdapters } from './adapters';

const searchParams = new URLSearchParams(window.location.search);
const apiPort = searchParams.get('apiPort') ?? 5001;
const apiUrl = `http://${window.location.hostname}:${Number(apiPort)}`;
// With ?map=off the preview behaves like an Android build that has no Maps key.
const adapters = searchParams.get('map') === 'off' ? { ...previewAdapters, MapView: null } : previewAdapters;

// The screenshot capture drives appearance and query states through this handle.
window.atabaPreview = { queryClient, settingsStore: useSettingsStore };

// Unlike a phone, a browser clips an input's text to its line box, which cuts off Arabic descenders.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input { line-height: 2 !important; } input::placeholder { overflow: visible; }</style>',
);

// A phone has the offline screen's art in its bundle; a browser must load it while it is online.
document.head.append(Object.assign(document.createElement('img'), { src: ART.antenna.uri }));

function Preview() {
  const language = useSettingsStore((state) => state.language);
  return (
    <View dir={language === 'ar' ? 'rtl' : 'ltr'} lang={language} style={styles.root}>
      <App apiUrl={apiUrl} adapters={adapters} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(Preview);
