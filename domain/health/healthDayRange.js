import { listDatesBetween } from '../history/dateRange.js';

const EMPTY_METRICS = {
  sleepMin: null,
  sleepEfficiency: null,
  hrvMs: null,
  restingHr: null,
  steps: null,
};

/** Returns one HealthDay for each date in the range; a date without data has null metrics. */
export function getHealthDayRange(healthDays, from, to) {
  const daysByDate = new Map(
    healthDays.filter(({ date }) => date >= from && date <= to).map((day) => [day.date, day]),
  );
  return listDatesBetween(from, to).map((date) => ({
    date,
    ...EMPTY_METRICS,
    ...daysByDate.get(date),
  }));
}

/**
 * Replaces the dates from `from` to `to` in storedDays with days, so that an entry corrected or
 * deleted in the health store changes here too. Both arrays and the result are oldest first.
 */
export function replaceHealthDayRange(storedDays, { from, to, days }) {
  return [
    ...storedDays.filter(({ date }) => date < from),
    ...days,
    ...storedDays.filter(({ date }) => date > to),
  ];
}
