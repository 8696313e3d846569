import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useLiveDelivery } from '../../hooks/orders/useLiveDelivery';
import { calculateDistanceKm } from '../../utils/rider/travel';
import GeoMap from '../maps/GeoMap';

/** The order's two stops, and after pickup the rider between them. Takes GeoMap's `insets` and `style`. */
export default function TrackingMap({ order, ...mapProps }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormat();
  const { riderLocation, etaAt, locationAgeMinutes } = useLiveDelivery(order);
  const isStale = locationAgeMinutes > 0;
  const origin = riderLocation ?? order.pickup;
  const distance = formatDistance(calculateDistanceKm(origin, order.dropoff));

  const markers = [
    { id: 'pickup', point: order.pickup, kind: order.store ? 'store' : 'parcel', label: t('orders.pickup') },
    { id: 'dropoff', point: order.dropoff, kind: 'home', label: t('orders.dropoff') },
  ];
  if (riderLocation) {
    markers.push({
      id: 'rider',
      point: riderLocation,
      kind: isStale ? 'staleRider' : 'rider',
      label: t('tracking.riderMarker'),
      caption: isStale && t('tracking.locationAge', { minutes: locationAgeMinutes }),
      heading: isStale ? null : riderLocation.heading,
    });
  }

  return (
    <GeoMap
      markers={markers}
      route={order.finishedAt ? undefined : [origin, order.dropoff]}
      fallback={{
        title: t(riderLocation ? 'tracking.remainingDistance' : 'tracking.tripDistance', { distance }),
        message: etaAt
          ? t('tracking.arrivingBy', { time: formatTime(etaAt, order.timeZone) })
          : order.dropoff.line,
      }}
      {...mapProps}
    />
  );
}
