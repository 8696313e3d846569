import { useEffect } from 'react';

import { useDestinationStore } from '../../state/destinationStore';
import { reconcileAddress, reconcileCity } from '../../utils/account/destination';
import { useAddresses } from './useAddresses';
import { useCities } from './useCities';

// A list restored from the device's cache may be older than the saved destination.
const getFetchedData = (query) => (query.isFetchedAfterMount && query.isSuccess ? query.data : undefined);

/** Applies the server's changes of cities and addresses to the saved destination. */
export function useDestinationSync() {
  const cities = getFetchedData(useCities());
  const addresses = getFetchedData(useAddresses());

  useEffect(() => {
    if (cities) useDestinationStore.setState((destination) => reconcileCity(destination, cities));
  }, [cities]);

  useEffect(() => {
    if (addresses) useDestinationStore.setState((destination) => reconcileAddress(destination, addresses));
  }, [addresses]);
}
