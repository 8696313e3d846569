import { useTranslation } from 'react-i18next';

import { isWholeDay } from '../../utils/storeProfile/hours';
import { useFormat } from '../core/useFormat';

export function useHoursFormat() {
  const { t } = useTranslation();
  const { formatLocalDate, formatLocalTime } = useFormat();

  const formatRange = (start, end) => t('storeProfile.hours.range', { start, end });

  function formatIntervals(intervals) {
    if (intervals.length === 0) return [t('storeProfile.hours.modes.closed')];
    if (isWholeDay(intervals)) return [t('storeProfile.hours.openAllDay')];
    return intervals.map(({ open, close }) => formatRange(formatLocalTime(open), formatLocalTime(close)));
  }

  return {
    /** Returns one line of text per interval. */
    formatIntervals,
    // 2024-01-01 was a Monday, ISO weekday 1.
    formatWeekday: (day) => formatLocalDate(`2024-01-0${day}`, { weekday: 'long' }),
    formatDateRange: ({ startsOn, endsOn }) =>
      startsOn === endsOn
        ? formatLocalDate(startsOn)
        : formatRange(formatLocalDate(startsOn), formatLocalDate(endsOn)),
  };
}
