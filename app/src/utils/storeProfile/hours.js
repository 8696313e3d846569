/** ISO weekdays in display order, from Saturday. */
export const WEEKDAYS = [6, 7, 1, 2, 3, 4, 5];
export const DEFAULT_INTERVAL = { open: '09:00', close: '23:00' };
export const WHOLE_DAY_INTERVAL = { open: '00:00', close: '00:00' };

const BREAK_HOURS = 1;
const NEW_INTERVAL_HOURS = 3;

export function isWholeDay(intervals) {
  const [first] = intervals;
  return (
    intervals.length === 1 &&
    first.open === WHOLE_DAY_INTERVAL.open &&
    first.close === WHOLE_DAY_INTERVAL.close
  );
}

export function isOvernight({ open, close }) {
  return close <= open && close !== WHOLE_DAY_INTERVAL.close;
}

export function getDayIntervals(hours, day) {
  return hours.filter((interval) => interval.day === day).map(({ open, close }) => ({ open, close }));
}

/** Returns the weekly `hours` with the intervals of each of `days` replaced by `intervals`. */
export function replaceDayIntervals(hours, days, intervals) {
  return [
    ...hours.filter((interval) => !days.includes(interval.day)),
    ...days.flatMap((day) => intervals.map((interval) => ({ day, ...interval }))),
  ];
}

function addHours(localTime, hourCount) {
  const [hour, minute] = localTime.split(':');
  return `${String((Number(hour) + hourCount) % 24).padStart(2, '0')}:${minute}`;
}

/** Returns the default for an interval that is added after `previous`. */
export function buildNextInterval(previous) {
  const open = addHours(previous.close, BREAK_HOURS);
  return { open, close: addHours(open, NEW_INTERVAL_HOURS) };
}
