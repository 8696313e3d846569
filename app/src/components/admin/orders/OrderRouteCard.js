import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../hooks/core/useFormat';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../data/ListRow';
import GeoMap from '../../maps/GeoMap';
import Card from '../../ui/Card';

/** The order's two stops. While it is unfinished, a map shows them with the rider. */
export default function OrderRouteCard({ order }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { pickup, dropoff, riderLocation, store } = order;
  const markers = [
    { id: 'pickup', kind: store ? 'store' : 'parcel', point: pickup, label: t('orders.pickup') },
    { id: 'dropoff', kind: 'home', point: dropoff, label: t('orders.dropoff') },
    { id: 'rider', kind: 'busyRider', point: riderLocation, label: t('common.roles.rider') },
  ];

  return (
    <Card padded={false}>
      {order.finishedAt === null && (
        <GeoMap
          isInteractive={false}
          markers={markers.filter((marker) => marker.point)}
          route={[pickup, dropoff]}
          fallback={{ title: formatDistance(order.distanceKm) }}
          style={styles.map}
        />
      )}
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
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 170, pointerEvents: 'none' } });
