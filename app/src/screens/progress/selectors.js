import {
  addDaysToDate,
  computeScoreDays,
  computeStreak,
  getHealthDayRange,
  getMonthOfDate,
  getMoodChangeByTechnique,
  summarizeCheckInDays,
} from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAllClasses } from '../../store/catalog/selectors';
import { selectCheckIns } from '../../store/checkIns/selectors';
import { selectToday } from '../../store/device/selectors';
import { selectHealthDays } from '../../store/health/selectors';
import { selectSessions } from '../../store/sessions/selectors';

const selectParameter = (state, parameter) => parameter;

function extractPoints(days, fieldName) {
  return days.map((day) => ({ date: day.date, value: day[fieldName] }));
}

/** selectTrends(state, dayCount) has one { date, value } per date for each chart, ending today. */
export const selectTrends = createSelector(
  [selectHealthDays, selectCheckIns, selectToday, selectParameter],
  (healthDays, checkIns, today, dayCount) => {
    const from = addDaysToDate(today, 1 - dayCount);
    const checkInDays = summarizeCheckInDays(checkIns, from, today);
    return {
      score: extractPoints(computeScoreDays(healthDays, from, today), 'total'),
      sleep: extractPoints(getHealthDayRange(healthDays, from, today), 'sleepMin'),
      mood: extractPoints(checkInDays, 'mood'),
      stress: extractPoints(checkInDays, 'stress'),
    };
  },
);

export const selectStreak = createSelector([selectSessions, selectToday], computeStreak);

export const selectMoodChanges = createSelector(
  [selectSessions, selectAllClasses],
  (sessions, classes) => getMoodChangeByTechnique({ sessions, classes }),
);

/** The month (YYYY-MM) of the member's first Session or CheckIn, or the current month. */
export function selectFirstHistoryMonth(state) {
  const dates = [
    selectSessions(state)[0]?.localDate,
    selectCheckIns(state)[0]?.localDate,
    selectToday(state),
  ];
  return getMonthOfDate(dates.filter(Boolean).sort()[0]);
}

/** selectDayRecords(state, date) has the Sessions and CheckIns of that local date. */
export const selectDayRecords = createSelector(
  [selectSessions, selectCheckIns, selectParameter],
  (sessions, checkIns, date) => ({
    sessions: sessions.filter(({ localDate }) => localDate === date),
    checkIns: checkIns.filter(({ localDate }) => localDate === date),
  }),
);

/** False on a new phone until the server has answered for both Sessions and CheckIns. */
export const selectHasDownloadedHistory = (state) =>
  state.sessions.cursor !== null && state.checkIns.cursor !== null;
