import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';

export default function EmptyCart() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('cart.title')}>
      <EmptyState
        illustration="cart"
        title={t('cart.empty.title')}
        message={t('cart.empty.message')}
        action={{
          label: t('cart.empty.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </Screen>
  );
}
