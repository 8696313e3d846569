import { View } from 'react-native';

import { floatingShadow, radius } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Tag from '../ui/Tag';

const KINDS = {
  rider: { icon: 'bicycle', fill: 'primaryFill', size: 44 },
  idleRider: { icon: 'bicycle', fill: 'successFill', size: 32 },
  busyRider: { icon: 'bicycle', fill: 'primaryFill', size: 32 },
  staleRider: { icon: 'bicycle', fill: 'neutralFill', size: 44 },
  store: { icon: 'storefront', fill: 'neutralFill', size: 34 },
  parcel: { icon: 'cube', fill: 'neutralFill', size: 34 },
  home: { icon: 'home', fill: 'inkFill', size: 36 },
  city: { icon: 'business', fill: 'inkFill', size: 36 },
};

/** `heading`, in degrees clockwise from north, adds a turning pointer. `caption` is a word or two below it. */
export default function MapMarker({ kind, label, caption, heading = null }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, fill, size } = KINDS[kind];

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, kind === 'rider' && styles.halo]}>
      {heading !== null && (
        <View style={[styles.pointer, { transform: [{ rotate: `${heading}deg` }] }]}>
          <Icon name="caret-up" size={18} color={fill} />
        </View>
      )}
      <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={size / 2} color="onFill" />
      </View>
      {Boolean(caption) && <Tag tone="warning" label={caption} style={styles.caption} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: 76, height: 76, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  halo: { backgroundColor: colors.halo },
  pointer: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center' },
  caption: { position: 'absolute', bottom: 0 },
  disc: {
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.onFill,
    alignItems: 'center',
    justifyContent: 'center',
    ...floatingShadow,
  },
}));
