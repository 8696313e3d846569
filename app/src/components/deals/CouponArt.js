import { StyleSheet, View } from 'react-native';

import { SEASON_ART } from '../../constants/seasons';
import { radius } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Photo from '../ui/Photo';

const CITY_WIDE_ART = { art: 'ticket', tone: 'primary' };
const ART_SCALE = 0.75;

/** The art of the coupon's season, else the photo of its store, else a ticket. */
export default function CouponArt({ coupon: { season, store }, size }) {
  const { colors } = useTheme();
  const tileStyle = [styles.tile, { width: size, height: size }];

  if (store && !season) {
    return <Photo url={store.photoUrl} storeType={store.type} artSize={size * ART_SCALE} style={tileStyle} />;
  }
  const { art, tone } = SEASON_ART[season] ?? CITY_WIDE_ART;
  return (
    <View style={[tileStyle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Art name={art} size={size * ART_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
