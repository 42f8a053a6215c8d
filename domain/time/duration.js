import { secondsInMinute } from 'date-fns/constants';

/** Rounds up, so that one short class counts as a minute instead of none. */
export function convertToWholeMinutes(durationSec) {
  return Math.ceil(durationSec / secondsInMinute);
}
