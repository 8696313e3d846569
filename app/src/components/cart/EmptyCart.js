import { useTranslation } from 'react-i18next';

import { useBrowseStoresAction } from '../../hooks/browse/useBrowseStoresAction';
import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';

export default function EmptyCart() {
  const { t } = useTranslation();
  const browseStoresAction = useBrowseStoresAction();

  return (
    <Screen title={t('cart.title')}>
      <EmptyState
        illustration="cart"
        title={t('cart.empty.title')}
        message={t('cart.empty.message')}
        action={browseStoresAction}
      />
    </Screen>
  );
}
