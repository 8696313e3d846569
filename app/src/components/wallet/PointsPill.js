import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useWallet } from '../../hooks/wallet/useWallet';
import { formatNumber } from '../../utils/format';
import Touchable from '../controls/Touchable';
import Art from '../ui/Art';
import Text from '../ui/Text';

/** The points balance, which opens the wallet. Renders nothing for a guest. */
export default function PointsPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();

  if (!wallet) return null;
  const quantity = formatNumber(wallet.points);
  return (
    <Touchable
      aria-label={t('wallet.points', { count: wallet.points, quantity })}
      hitSlop={spacing.xs}
      style={styles.pill}
      onPress={() => navigation.navigate('Wallet')}
    >
      <Art name="coin" size={22} />
      <Text variant="label">{quantity}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
