import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { addLocalDays } from '../format';

const RECENT_DAY_COUNTS = [7, 30];
const MONTHS_PER_YEAR = 12;

export const DEFAULT_PERIOD_KEY = `days-${RECENT_DAY_COUNTS[0]}`;

/**
 * Returns the recent days up to the local date `today`, which have a `dayCount`, then the months back to January
 * of the previous year.
 */
export function listSalesPeriods(today) {
  const recentPeriods = RECENT_DAY_COUNTS.map((dayCount) => ({
    key: `days-${dayCount}`,
    dayCount,
    startDate: addLocalDays(today, 1 - dayCount),
    endDate: today,
  }));
  const monthCount = MONTHS_PER_YEAR + parseISO(today).getMonth() + 1;
  const months = Array.from({ length: monthCount }, (_, index) => {
    const month = subMonths(parseISO(today), index);
    return {
      key: format(month, 'yyyy-MM'),
      startDate: format(month, 'yyyy-MM-01'),
      endDate: index === 0 ? today : format(endOfMonth(month), 'yyyy-MM-dd'),
    };
  });
  return [...recentPeriods, ...months];
}
