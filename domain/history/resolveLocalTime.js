import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';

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
