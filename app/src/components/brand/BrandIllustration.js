import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { floatingShadow, radius } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';

const WIDTH = 360;
const HEIGHT = 170;
const ARCH_CENTER_Y = 100;
const ARCH_RADII = [58, 78, 98];
// The mark's file has a transparent margin on every side.
const MARK_SIZE = 250;
const MARK_TOP = -11;
const ART_TILES = [
  { name: 'burger', size: 64, start: 40, top: 14, rotate: '-10deg' },
  { name: 'pill', size: 50, start: 16, top: 100, rotate: '8deg' },
  { name: 'broccoli', size: 54, start: 258, top: 10, rotate: '10deg' },
  { name: 'parcel', size: 60, start: 286, top: 88, rotate: '-8deg' },
];

function buildArchPath(archRadius) {
  const diameter = 2 * archRadius;
  return `M${WIDTH / 2 - archRadius} ${HEIGHT}V${ARCH_CENTER_Y}a${archRadius} ${archRadius} 0 0 1 ${diameter} 0V${HEIGHT}z`;
}

/** The mark inside widening arches, among the kinds of goods that Ataba delivers. Drawn on the primary fill. */
export default function BrandIllustration({ scale }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.canvas, { width: WIDTH * scale, height: HEIGHT * scale }]}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        {ARCH_RADII.map((archRadius) => (
          <Path key={archRadius} d={buildArchPath(archRadius)} fill={colors.onFill} fillOpacity={0.09} />
        ))}
      </Svg>
      <Image
        accessibilityLabel=""
        source={require('../../../assets/mark.png')}
        style={{ width: MARK_SIZE * scale, height: MARK_SIZE * scale, top: MARK_TOP * scale }}
      />
      {ART_TILES.map(({ name, size, start, top, rotate }) => (
        <View
          key={name}
          style={[
            styles.tile,
            { width: size * scale, height: size * scale, start: start * scale, top: top * scale },
            { backgroundColor: colors.onFill, borderRadius: radius.card * scale, transform: [{ rotate }] },
          ]}
        >
          <Art name={name} size={0.7 * size * scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', pointerEvents: 'none' },
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center', ...floatingShadow },
});
