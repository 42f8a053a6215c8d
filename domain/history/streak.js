import { addDaysToDate } from '../time/localTime.js';

/**
 * Returns the number of consecutive local dates with a completed Session that end today or
 * yesterday, and whether today is one of them.
 */
export function computeStreak(sessions, today) {
  const practiceDates = new Set(
    sessions.filter((session) => session.completed).map((session) => session.localDate),
  );
  const includesToday = practiceDates.has(today);
  const lastDate = includesToday ? today : addDaysToDate(today, -1);

  let dayCount = 0;
  while (practiceDates.has(addDaysToDate(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return { dayCount, includesToday };
}
