import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../hooks/core/useFormat';
import GeoMap from '../../maps/GeoMap';
import OrderStopRows from '../../orders/OrderStopRows';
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
      <OrderStopRows order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 170, pointerEvents: 'none' } });
