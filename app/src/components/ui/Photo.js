import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PARCEL_ART, STORE_TYPE_ART } from '../../constants/art';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import Art from './Art';

/**
 * A store or item photo in the 'list' or 'detail' size, sized by `style`. Without a loadable `url` it shows the
 * art of `storeType`, or a parcel if there is no store.
 */
export default function Photo({ url, size = 'list', storeType, artSize = 44, style, children }) {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const { art, tint } = STORE_TYPE_ART[storeType] ?? PARCEL_ART;

  return (
    <View style={[styles.frame, { backgroundColor: colors[tint] }, style]}>
      {url && url !== failedUrl ? (
        <Image
          aria-hidden
          accessibilityLabel=""
          source={{ uri: `${apiUrl}${url}?size=${size}` }}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Art name={art} size={artSize} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
