import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { addLocalDays } from '../format';

const RECENT_DAY_COUNTS = [7, 30];
const MONTH_COUNT = 24;

export const DEFAULT_PERIOD_KEY = `days-${RECENT_DAY_COUNTS[0]}`;

/** Returns the recent days up to the local date `today`, which have a `dayCount`, then the recent months. */
export function listSalesPeriods(today) {
  const recentPeriods = RECENT_DAY_COUNTS.map((dayCount) => ({
    key: `days-${dayCount}`,
    dayCount,
    startDate: addLocalDays(today, 1 - dayCount),
    endDate: today,
  }));
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = subMonths(parseISO(today), index);
    return {
      key: format(month, 'yyyy-MM'),
      startDate: format(month, 'yyyy-MM-01'),
      endDate: index === 0 ? today : format(endOfMonth(month), 'yyyy-MM-dd'),
    };
  });
  return [...recentPeriods, ...months];
}
