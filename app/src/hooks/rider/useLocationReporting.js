import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_INTERVALS_MS } from '../../constants/riderTracking';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { emitEvent } from '../../services/socketRequests';
import { useRiderLocationStore } from '../../state/riderLocationStore';
import { useLocationPermission } from '../core/useLocationPermission';

/** Reports the rider's location while available or on a job, and stops on sign-out. Mount it once. */
export function useLocationReporting({ isAvailable, hasJob }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { adapters, api, socket } = useServices();
  const { data: permission, dataUpdatedAt: permissionCheckedAt } = useLocationPermission();
  const shouldTrack = permission === 'granted' && (isAvailable || hasJob);
  const intervalMs = hasJob ? REPORT_INTERVALS_MS.onJob : REPORT_INTERVALS_MS.available;

  async function sendReport(report) {
    useRiderLocationStore.setState({ report, isUnavailable: false });
    const { data, error } = await emitEvent(socket, 'rider.location', report);
    // If HTTP fails too, the next report supersedes this one.
    if (!data && !error) await api.post('/rider/location', report).catch(() => {});
  }

  const startTracking = useEffectEvent(async () => {
    const foregroundService = {
      notificationTitle: t('rider.location.notificationTitle'),
      notificationBody: t('rider.location.notificationBody'),
      notificationColor: colors.primaryFill,
    };
    try {
      await adapters.location.startTracking({ intervalMs, foregroundService, onReport: sendReport });
    } catch {
      useRiderLocationStore.setState({ isUnavailable: true });
    }
  });

  // `permissionCheckedAt` changes on each return to the foreground, which resumes tracking that failed or was stopped.
  useEffect(() => {
    if (shouldTrack) startTracking();
  }, [shouldTrack, intervalMs, permissionCheckedAt]);

  useEffect(() => {
    if (!shouldTrack) return undefined;
    return () => {
      adapters.location.stopTracking();
      useRiderLocationStore.setState(useRiderLocationStore.getInitialState());
    };
  }, [adapters, shouldTrack]);
}
