import { getCalendars } from 'expo-localization';

/** Returns a formatter for YYYY-MM-DD or YYYY-MM. Both parse as UTC, so it formats in UTC too. */
function createDateFormatter(options) {
  const format = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
}

export const formatWeekday = createDateFormatter({ weekday: 'short' });
export const formatShortDate = createDateFormatter({ day: 'numeric', month: 'short' });
export const formatLongDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });

/** Formats the ISO instant in the phone's 12-hour or 24-hour style. */
export function formatClockTime(instant, timezone) {
  const hourCycle = getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23';
  const options = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: timezone };
  return new Date(instant).toLocaleTimeString('en-GB', options);
}
