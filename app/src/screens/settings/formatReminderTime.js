import { getCalendars } from 'expo-localization';

/** Formats time (HH:mm) for the phone's clock setting, as '21:00' or '9:00 pm'. */
export function formatReminderTime(time) {
  if (getCalendars()[0].uses24hourClock ?? true) {
    return time;
  }
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}
