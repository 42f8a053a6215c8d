import { daysInWeek } from 'date-fns/constants';

import { addDaysToDate } from '../time/localTime.js';
import { computeSum } from './aggregation.js';
import { groupByLocalDate, listDatesBetween } from './dateRange.js';

/** Returns the month (YYYY-MM) of date (YYYY-MM-DD). */
export function getMonthOfDate(date) {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month, monthCount) {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

function splitIntoWeeks(days, firstWeekday) {
  const leadingCount =
    (new Date(days[0].date).getUTCDay() - firstWeekday + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingCount + days.length) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: daysInWeek },
      (_, columnIndex) => days[weekIndex * daysInWeek + columnIndex - leadingCount] ?? null,
    ),
  );
}

/**
 * Returns the weeks of month (YYYY-MM) and the totals of its completed Sessions. A week has seven
 * cells, null outside the month, and starts on firstWeekday (0 is Sunday).
 */
export function buildCalendarMonth({ month, sessions, checkIns, firstWeekday }) {
  const from = `${month}-01`;
  const to = addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1);
  const completedSessions = sessions.filter((session) => session.completed);
  const sessionsByDate = groupByLocalDate(completedSessions, from, to);
  const checkInsByDate = groupByLocalDate(checkIns, from, to);

  const days = listDatesBetween(from, to).map((date, index) => ({
    date,
    dayOfMonth: index + 1,
    classCount: sessionsByDate.get(date)?.length ?? 0,
    checkInCount: checkInsByDate.get(date)?.length ?? 0,
  }));
  const monthSessions = [...sessionsByDate.values()].flat();

  return {
    weeks: splitIntoWeeks(days, firstWeekday),
    totals: {
      dayCount: sessionsByDate.size,
      classCount: monthSessions.length,
      watchedSec: computeSum(monthSessions.map((session) => session.watchedSec)),
    },
  };
}
