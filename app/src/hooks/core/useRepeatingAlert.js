import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useAdapters } from '../../context/ServicesContext';

const HAPTIC_INTERVAL_MS = 2500;

/** Repeats the alert sound and a vibration while `isActive`. */
export function useRepeatingAlert(isActive) {
  const { alertSound } = useAdapters();

  useEffect(() => {
    if (!isActive) return undefined;
    const stopSound = alertSound.startLoop();
    const timer = setInterval(() => notificationAsync(NotificationFeedbackType.Warning), HAPTIC_INTERVAL_MS);
    return () => {
      stopSound();
      clearInterval(timer);
    };
  }, [alertSound, isActive]);
}
