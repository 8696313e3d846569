import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWallet } from '../../hooks/wallet/useWallet';
import { formatNumber } from '../../utils/format';
import HeaderPill from '../controls/HeaderPill';
import Art from '../ui/Art';
import Text from '../ui/Text';

/** The points balance, which opens the wallet. Renders nothing for a guest. */
export default function PointsPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();

  if (!wallet) return null;
  const quantity = formatNumber(wallet.points);
  return (
    <HeaderPill
      aria-label={t('wallet.points', { count: wallet.points, quantity })}
      onPress={() => navigation.navigate('Wallet')}
    >
      <Art name="coin" size={22} />
      <Text variant="label">{quantity}</Text>
    </HeaderPill>
  );
}
