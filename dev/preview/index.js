import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import App from '../../app/App';
import { queryClient } from '../../app/src/services/queryClient';
import { useSettingsStore } from '../../app/src/state/settingsStore';
import { previewAdapters } from './adapters';

const apiPort = new URLSearchParams(window.location.search).get('apiPort') ?? 5001;
const apiUrl = `http://${window.location.hostname}:${Number(apiPort)}`;

// The screenshot capture drives appearance and query states through this handle.
window.atabaPreview = { queryClient, settingsStore: useSettingsStore };

function Preview() {
  const language = useSettingsStore((state) => state.language);
  return (
    <View dir={language === 'ar' ? 'rtl' : 'ltr'} lang={language} style={styles.root}>
      <App apiUrl={apiUrl} adapters={previewAdapters} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(Preview);
