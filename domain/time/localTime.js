import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { millisecondsInDay, minutesInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns the calendar date (YYYY-MM-DD) of instant in the IANA timezone. */
export function getLocalDate(instant, timezone) {
  return lightFormat(toZonedTime(instant, timezone), 'yyyy-MM-dd');
}

/** Returns the wall-clock time of instant in the IANA timezone, in minutes after 00:00. */
export function getLocalMinuteOfDay(instant, timezone) {
  const zonedTime = toZonedTime(instant, timezone);
  return zonedTime.getHours() * minutesInHour + zonedTime.getMinutes();
}

/** Adds dayCount days to date (YYYY-MM-DD). The arithmetic is in UTC, which has no DST. */
export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
