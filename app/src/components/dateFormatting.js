import { addDaysToDate, getLocalMinuteOfDay } from '@leeway/domain';
import { minutesInHour } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

/** Returns a formatter for YYYY-MM-DD or YYYY-MM. Both parse as UTC, so it formats in UTC too. */
function createDateFormatter(options) {
  // Created on first use, because the constructor is slow enough to delay the launch.
  let format;
  return (date) => {
    format ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
    return format.format(new Date(date));
  };
}

export const formatWeekday = createDateFormatter({ weekday: 'short' });
export const formatShortDate = createDateFormatter({ day: 'numeric', month: 'short' });
export const formatLongDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });

/** Returns 'Today', 'Yesterday' or a short date. Both parameters are YYYY-MM-DD. */
export function formatRecentDate(date, today) {
  if (date === today) {
    return 'Today';
  }
  return date === addDaysToDate(today, -1) ? 'Yesterday' : formatShortDate(date);
}

/** Formats minutes after 00:00 for the phone's clock setting, as '21:00' or '9:00 pm'. */
export function formatMinuteOfDay(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / minutesInHour);
  const minuteText = String(minuteOfDay % minutesInHour).padStart(2, '0');
  if (getCalendars()[0].uses24hourClock ?? true) {
    return `${String(hour).padStart(2, '0')}:${minuteText}`;
  }
  return `${hour % 12 || 12}:${minuteText}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}

export function formatClockTime(instant, timezone) {
  return formatMinuteOfDay(getLocalMinuteOfDay(new Date(instant), timezone));
}
