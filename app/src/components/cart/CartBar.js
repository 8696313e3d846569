import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { useCartStore } from '../../state/cartStore';
import { calculateSubtotal, countUnits } from '../../utils/cart';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import Text from '../ui/Text';

export default function CartBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPrice } = useFormat();
  const navigation = useNavigation();
  const lines = useCartStore((state) => state.lines);
  const currency = useCartStore((state) => state.store?.currency);

  if (lines.length === 0) return null;
  const unitCount = countUnits(lines);
  const subtotal = formatPrice(calculateSubtotal(lines), currency);
  return (
    <Animated.View entering={FadeInDown.duration(180)}>
      <Button
        aria-label={joinDetails(unitCount, t('cart.view'), subtotal)}
        label={t('cart.view')}
        value={subtotal}
        leading={
          <View style={[styles.unitCount, { backgroundColor: colors.onFill }]}>
            <Text variant="label" color="primaryFill" align="center">
              {unitCount}
            </Text>
          </View>
        }
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  unitCount: { minWidth: 26, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.tag },
});
