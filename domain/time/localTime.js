import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, minutesInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** Returns the calendar date (YYYY-MM-DD) of instant in the IANA timezone. */
export function getLocalDate(instant, timezone) {
  return lightFormat(toZonedTime(instant, timezone), 'yyyy-MM-dd');
}

/** Returns the wall-clock time of instant in the IANA timezone, in minutes after 00:00. */
export function getLocalMinuteOfDay(instant, timezone) {
  const zonedTime = toZonedTime(instant, timezone);
  return zonedTime.getHours() * minutesInHour + zonedTime.getMinutes();
}

/**
 * Returns the instant of time (HH:mm) on date (YYYY-MM-DD) in the IANA timezone. A time that DST
 * skips resolves to the first valid minute after it.
 */
export function resolveLocalTime(date, time, timezone) {
  const localDateTime = `${date} ${time}`;
  // For a skipped time, fromZonedTime returns an instant before the transition.
  let instant = fromZonedTime(localDateTime, timezone);
  while (lightFormat(toZonedTime(instant, timezone), 'yyyy-MM-dd HH:mm') < localDateTime) {
    instant = addMinutes(instant, 1);
  }
  return instant;
}

/** Adds dayCount days to date (YYYY-MM-DD). The arithmetic is in UTC, which has no DST. */
export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
