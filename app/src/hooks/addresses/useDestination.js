import { useMemo } from 'react';

import { useDestinationStore } from '../../state/destinationStore';

/** Returns `{ city, point, address }`. `point` is the address, else the device's location, else the city center. */
export function useDestination() {
  const { city, point: devicePoint, address } = useDestinationStore();
  return useMemo(() => {
    const point = address ? { lat: address.lat, lng: address.lng } : (devicePoint ?? city?.center ?? null);
    return { city, point, address };
  }, [city, devicePoint, address]);
}
