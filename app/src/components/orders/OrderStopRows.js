import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/text';
import ListRow from '../data/ListRow';

/** The pickup and drop-off addresses of `order`, as two rows of an unpadded Card. */
export default function OrderStopRows({ order: { store, pickup, dropoff } }) {
  const { t } = useTranslation();

  return (
    <>
      <ListRow
        icon={store ? 'storefront' : 'cube'}
        tone="secondary"
        title={t('orders.pickup')}
        subtitle={joinDetails(pickup.line, pickup.notes)}
      />
      <ListRow
        icon="home"
        tone="secondary"
        title={t('orders.dropoff')}
        subtitle={joinDetails(dropoff.line, dropoff.notes)}
      />
    </>
  );
}
