import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { useFormat } from '../core/useFormat';
import { useServerTime } from '../core/useServerTime';

const TICK_INTERVAL_MS = 15_000;
const ERROR_KINDS = ['no_rider', 'rider_silent', 'payment_failed'];

/** Returns a function that gives the `{ tone, label, detail }` of a flag. Durations stay current. */
export function useFlagText(timeZone) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMinutes, formatTime } = useFormat();
  const currentTime = useServerTime(TICK_INTERVAL_MS);

  return ({ kind, since }) => {
    const values = {
      duration: formatMinutes(Math.round((currentTime - Date.parse(since)) / MINUTE_MS)),
      time: formatTime(since, timeZone),
      dayAndTime: formatDayAndTime(since, timeZone),
    };
    return {
      tone: ERROR_KINDS.includes(kind) ? 'error' : 'warning',
      label: t(`admin.flags.${kind}.label`, values),
      detail: t(`admin.flags.${kind}.detail`, values),
    };
  };
}
