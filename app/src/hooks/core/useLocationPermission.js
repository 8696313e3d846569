import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/ServicesContext';

const PERMISSION_KEY = ['locationPermission'];

/** Its `data` is 'granted', 'undetermined' or 'denied'. It is read again whenever the app returns to the foreground. */
export function useLocationPermission() {
  const { location } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
}

export function useRequestLocationPermission() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}
