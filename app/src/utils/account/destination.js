/** Returns `destination` with its city as listed in `cities`. A city that is no longer served clears it. */
export function reconcileCity(destination, cities) {
  const city = cities.find(({ id }) => id === destination.city?.id);
  return city ? { ...destination, city } : { city: null, point: null, address: null };
}

/**
 * Returns `destination` with its address as listed in `addresses`. Without an address or a device location, it
 * takes the first saved address in its city.
 */
export function reconcileAddress(destination, addresses) {
  if (destination.point) return destination;
  const servedAddresses = addresses.filter(({ city }) => city.active);
  const address =
    servedAddresses.find(({ id }) => id === destination.address?.id) ??
    servedAddresses.find(({ cityId }) => !destination.city || cityId === destination.city.id);
  return { ...destination, city: address?.city ?? destination.city, address: address ?? null };
}
