import { listDatesBetween } from '../history/dateRange.js';
import { addDaysToDate, resolveLocalTime } from '../time/localTime.js';

function getStartOfDateMs(date, timezone) {
  return resolveLocalTime(date, '00:00', timezone).getTime();
}

/** Returns { date, startMs, endMs } between the local midnights of each date in the range. */
export function listDayBounds(from, to, timezone) {
  const dates = listDatesBetween(from, addDaysToDate(to, 1));
  const midnights = dates.map((date) => getStartOfDateMs(date, timezone));
  return dates
    .slice(0, -1)
    .map((date, index) => ({ date, startMs: midnights[index], endMs: midnights[index + 1] }));
}

/** Returns { startMs, endMs } from the local midnight that starts `from` to the one that ends `to`. */
export function getDateRangeBounds(from, to, timezone) {
  return {
    startMs: getStartOfDateMs(from, timezone),
    endMs: getStartOfDateMs(addDaysToDate(to, 1), timezone),
  };
}

/** Starts a day before getDateRangeBounds, because the night of `from` begins on that evening. */
export function getNightRangeBounds(from, to, timezone) {
  return getDateRangeBounds(addDaysToDate(from, -1), to, timezone);
}
