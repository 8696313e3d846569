import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/ServicesContext';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { calculateRegion } from '../../utils/mapRegion';
import Art from '../ui/Art';
import Text from '../ui/Text';
import MapMarker from './MapMarker';

const ANIMATION_MS = 1000;
const NO_INSETS = { top: 0, bottom: 0 };

/**
 * A map sized by `style` that shows `region`, or by default all `markers`.
 * - `markers`: `{ id, point, kind, label, heading }`; a marker glides when its point changes.
 * - `route`: points joined by a dotted line. `circle`: `{ center, radiusKm }`.
 * - `insets`: the `{ top, bottom }` heights that other views cover.
 * - `fallback`: the `{ title, message }` shown instead in a build that has no map.
 */
export default function GeoMap({
  markers = [],
  region,
  insets = NO_INSETS,
  isInteractive = true,
  fallback,
  style,
  ...mapProps
}) {
  const styles = useStyles();
  const theme = useTheme();
  const { MapView } = useAdapters();
  const isMotionReduced = useReducedMotion();

  if (!MapView) {
    return (
      <View style={[styles.fallback, { paddingTop: insets.top, paddingBottom: insets.bottom }, style]}>
        <Art name="map" size={64} />
        <Text variant="title" align="center">
          {fallback.title}
        </Text>
        <Text color="secondary" align="center">
          {fallback.message}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <MapView
        region={region ?? calculateRegion(markers.map((marker) => marker.point))}
        markers={markers.map(({ id, point, ...markerProps }) => ({
          id,
          point,
          content: <MapMarker {...markerProps} />,
        }))}
        insets={insets}
        theme={theme}
        animationMs={isMotionReduced ? 0 : ANIMATION_MS}
        isInteractive={isInteractive}
        {...mapProps}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.muted },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.infoTint,
  },
}));
