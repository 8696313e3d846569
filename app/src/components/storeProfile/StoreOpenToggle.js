import { useTranslation } from 'react-i18next';

import { useOwnStore } from '../../hooks/store/useOwnStore';
import { getAvailability } from '../../utils/storeProfile/availability';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrdersSwitch from './OrdersSwitch';

/** The store's state and its switch, for a screen header. */
export default function StoreOpenToggle() {
  const { t } = useTranslation();
  const { data: store } = useOwnStore();
  if (!store) return null;

  const { state, tone } = getAvailability(store);
  return (
    <Row>
      <Text variant="label" color={tone}>
        {t(`storeProfile.availability.${state}.label`)}
      </Text>
      <OrdersSwitch store={store} />
    </Row>
  );
}
