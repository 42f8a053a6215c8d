import { computeSum, convertToWholeMinutes, orderByRelevance } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectClassesById,
  selectPublishedClasses,
  selectPublishedSeries,
} from '../../store/catalog/selectors';
import { selectProfile } from '../../store/profile/selectors';
import { selectSessions } from '../../store/sessions/selectors';

const selectCoachId = (state) => selectProfile(state)?.coachId;
const selectConcerns = (state) => selectProfile(state)?.concerns;

export const selectCoachClasses = createSelector(
  [selectPublishedClasses, selectCoachId, selectConcerns],
  (allClasses, coachId, concerns) => {
    const classes = allClasses.filter((videoClass) => videoClass.coachId === coachId);
    const freeClasses = classes.filter(({ isFree }) => isFree);
    const paidClasses = classes.filter(({ isFree }) => !isFree);
    return {
      freeClasses: orderByRelevance(freeClasses, concerns),
      paidClasses: orderByRelevance(paidClasses, concerns),
    };
  },
);

export const selectCoachSeries = createSelector(
  [selectPublishedSeries, selectCoachId],
  (allSeries, coachId) => allSeries.filter((series) => series.coachId === coachId),
);

/** Selects the totals of the completed Sessions whose class the chosen coach leads. */
export const selectCoachTotals = createSelector(
  [selectSessions, selectClassesById, selectCoachId],
  (sessions, classesById, coachId) => {
    const coachSessions = sessions.filter(
      ({ completed, classId }) => completed && classesById[classId]?.coachId === coachId,
    );
    const watchedSec = computeSum(coachSessions.map((session) => session.watchedSec));
    return {
      classCount: coachSessions.length,
      minuteCount: convertToWholeMinutes(watchedSec),
    };
  },
);
