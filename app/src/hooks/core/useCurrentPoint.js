import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../context/ServicesContext';
import { ApiError } from '../../services/apiClient';

/** A mutation that resolves to the device's `{ lat, lng }`, or fails with `location_denied` or `location_unavailable`. */
export function useCurrentPoint(mutationOptions) {
  const { location } = useAdapters();

  async function getCurrentPoint() {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      throw new ApiError({ code: 'location_denied', message: `location permission is ${permission}` });
    }
    try {
      return await location.getCurrentPoint();
    } catch (error) {
      throw new ApiError({ code: 'location_unavailable', message: error.message });
    }
  }

  return useMutation({ mutationFn: getCurrentPoint, ...mutationOptions });
}
