import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';

export const THUMBNAIL_STYLE = { width: 56, height: 56, borderRadius: radius.control };

/** An illustration on a tint, the size of a store's photo in the admin's lists. */
export default function ArtThumbnail({ name, tint }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Art name={name} size={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...THUMBNAIL_STYLE, alignItems: 'center', justifyContent: 'center' },
});
