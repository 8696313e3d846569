import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import Photo from '../ui/Photo';
import Tag from '../ui/Tag';

/** A store's photo with its best deal, dimmed under the reason if it cannot deliver now. */
export default function StoreCover({ store, height }) {
  const styles = useStyles();
  const { formatBadge, formatUnavailability } = useStoreLabels();
  const badge = formatBadge(store);
  const unavailability = formatUnavailability(store);

  return (
    <Photo url={store.photoUrl} storeType={store.type} artSize={72} style={{ height }}>
      {unavailability !== null && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Tag
            filled
            style={styles.reason}
            icon={store.deliversToPoint ? 'moon' : 'location'}
            label={unavailability}
          />
        </View>
      )}
      {badge !== null && <Tag filled label={badge} style={styles.badge} />}
    </Photo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.disabledOverlay,
  },
  reason: { backgroundColor: colors.inkFill },
  badge: { position: 'absolute', top: spacing.md, start: spacing.md, maxWidth: 202 },
}));
