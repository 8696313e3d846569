import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useUser } from '../../hooks/account/useAccount';
import { useIsFavorite, useSetFavorite } from '../../hooks/browse/useFavorites';
import { useFormat } from '../../hooks/core/useFormat';
import { showToast } from '../../state/overlayStore';
import IconButton from '../controls/IconButton';

const PULSE_TIMING = { duration: 110 };

export default function FavoriteButton({ store, variant = 'floating', style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTranslation } = useFormat();
  const user = useUser();
  const isFavorite = useIsFavorite(store.id);
  const { mutate: setFavorite } = useSetFavorite();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavorite() {
    selectionAsync();
    scale.set(withSequence(withTiming(1.2, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    setFavorite({ store, isFavorite: !isFavorite });
    if (isFavorite) {
      showToast({
        message: t('browse.favorites.removed'),
        action: { label: t('common.undo'), onPress: () => setFavorite({ store, isFavorite: true }) },
      });
    }
  }

  return (
    <Animated.View style={[style, pulseStyle]}>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'primary' : 'text'}
        variant={variant}
        label={t(isFavorite ? 'browse.favorites.remove' : 'browse.favorites.add', {
          name: getTranslation(store),
        })}
        onPress={user ? toggleFavorite : () => navigation.navigate('SignIn')}
      />
    </Animated.View>
  );
}
