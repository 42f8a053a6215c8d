import { computeMean } from './aggregation.js';
import { groupByLocalDate, listDatesBetween } from './dateRange.js';

/** Returns the mean mood and stress of each date in the range; both are null without a CheckIn. */
export function summarizeCheckInDays(checkIns, from, to) {
  const checkInsByDate = groupByLocalDate(checkIns, from, to);
  return listDatesBetween(from, to).map((date) => {
    const dayCheckIns = checkInsByDate.get(date) ?? [];
    return {
      date,
      mood: computeMean(dayCheckIns.map((checkIn) => checkIn.mood)),
      stress: computeMean(dayCheckIns.map((checkIn) => checkIn.stress)),
    };
  });
}
