import { StyleSheet, View } from 'react-native';

import { STORE_TYPE_ART } from '../../constants/art';
import { SEASON_ART } from '../../constants/seasons';
import { radius } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';

const CITY_WIDE_ART = { art: 'ticket', tint: 'primaryTint' };

function selectArt({ season, store }) {
  if (season) return { art: SEASON_ART[season].art, tint: `${SEASON_ART[season].tone}Tint` };
  return store ? STORE_TYPE_ART[store.type] : CITY_WIDE_ART;
}

/** The art of the coupon's season, else of its store's type, on a tinted tile. */
export default function CouponArt({ coupon, size }) {
  const { colors } = useTheme();
  const { art, tint } = selectArt(coupon);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Art name={art} size={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
