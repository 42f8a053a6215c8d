import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Converts time (HH:mm) to minutes after 00:00. */
export function parseMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** Returns the minutes from startTime to the next endTime (both HH:mm), wrapping at midnight. */
function countMinutesBetween(startTime, endTime) {
  return (parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime) + minutesInDay) % minutesInDay;
}

/** Returns true when time (HH:mm) is strictly after the evening time and before the next morning. */
export function isInQuietHours(time, { morning, evening }) {
  const offsetMin = countMinutesBetween(evening, time);
  return offsetMin > 0 && offsetMin < countMinutesBetween(evening, morning);
}

/** Returns true when reminders (Profile.reminders) enables the day slot inside quiet hours. */
export function hasQuietHoursConflict(reminders) {
  return reminders.dayOn && isInQuietHours(reminders.day, reminders);
}
