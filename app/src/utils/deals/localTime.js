import { MINUTE_MS } from '../../constants/time';
import { getLocalDate } from '../format';

/** Returns the time of day of `instant` in `timeZone` as HH:MM. */
export function getLocalTime(instant, timeZone) {
  const options = { hour: '2-digit', minute: '2-digit', hour12: false, timeZone };
  // Some Intl implementations write midnight as 24:00.
  return new Intl.DateTimeFormat('en-GB', options).format(new Date(instant)).replace(/^24/, '00');
}

function getUtcOffsetMs(epochMs, timeZone) {
  return Date.parse(`${getLocalDate(epochMs, timeZone)}T${getLocalTime(epochMs, timeZone)}:00Z`) - epochMs;
}

/** Returns the ISO instant at which clocks in `timeZone` show `localDate` and `localTime`. */
export function convertToInstant(localDate, localTime, timeZone) {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  // The offset is read twice because it may change between the wall-clock value and the instant itself.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getUtcOffsetMs(estimateMs, timeZone)).toISOString();
}

/** Returns `epochMs` as an ISO instant without its seconds, which the time picker cannot show. */
export function truncateToMinute(epochMs) {
  return new Date(epochMs - (epochMs % MINUTE_MS)).toISOString();
}
