import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** Converts time (HH:mm) to minutes after 00:00. */
export function parseMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** Returns true when minuteOfDay is strictly after the evening time and before the next morning. */
export function isInQuietHours(minuteOfDay, { morning, evening }) {
  const getMinutesAfterEvening = (minute) =>
    (minute - parseMinuteOfDay(evening) + minutesInDay) % minutesInDay;
  const offsetMin = getMinutesAfterEvening(minuteOfDay);
  return offsetMin > 0 && offsetMin < getMinutesAfterEvening(parseMinuteOfDay(morning));
}

/** Returns true when reminders (Profile.reminders) enables the day slot inside quiet hours. */
export function hasQuietHoursConflict(reminders) {
  return reminders.dayOn && isInQuietHours(parseMinuteOfDay(reminders.day), reminders);
}
