import { minutesInHour } from 'date-fns/constants';

import { getLocalMinuteOfDay } from './localTime.js';

const NIGHT_START_MINUTE = 20 * minutesInHour;
const NIGHT_END_MINUTE = 5 * minutesInHour;

/** Returns true from 20:00 to 04:59 in the IANA timezone. */
export function isNightTime(instant, timezone) {
  const minuteOfDay = getLocalMinuteOfDay(instant, timezone);
  return minuteOfDay >= NIGHT_START_MINUTE || minuteOfDay < NIGHT_END_MINUTE;
}
