import { useState } from 'react';

import { MINUTE_MS } from '../../constants/time';
import { useServerTime } from '../core/useServerTime';
import { useSocketEvent } from '../socket/useSocketEvent';

const TICK_INTERVAL_MS = 5000;

const isNewer = (location, other) => !other || Date.parse(location.at) > Date.parse(other.at);

/**
 * Returns the rider's location and the ETA, from `order` or from a later `rider.location` event.
 * The events stay out of the query cache, so each one re-renders only the components that call this hook.
 */
export function useLiveDelivery(order) {
  const now = useServerTime(TICK_INTERVAL_MS);
  const [lastEvent, setLastEvent] = useState(null);

  useSocketEvent('rider.location', (event) => {
    if (event.orderId === order.id) setLastEvent((previous) => (isNewer(event, previous) ? event : previous));
  });

  const isEventCurrent =
    order.status === 'picked_up' &&
    lastEvent?.orderId === order.id &&
    isNewer(lastEvent, order.riderLocation);
  const riderLocation = isEventCurrent ? lastEvent : order.riderLocation;
  const etaAt = isEventCurrent ? lastEvent.etaAt : order.etaAt;

  return {
    riderLocation,
    etaAt,
    remainingMinutes: etaAt && Math.max(1, Math.round((Date.parse(etaAt) - now) / MINUTE_MS)),
    locationAgeMinutes: riderLocation ? Math.floor((now - Date.parse(riderLocation.at)) / MINUTE_MS) : 0,
  };
}
