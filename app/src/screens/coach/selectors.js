import { searchClasses } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';
import { secondsInMinute } from 'date-fns/constants';

import { selectClassesById, selectPublishedSeries } from '../../store/catalog/selectors';
import { selectProfile } from '../../store/profile/selectors';
import { selectSessions } from '../../store/sessions/selectors';
import { selectSearchIndex } from '../explore/selectors';

const selectCoachId = (state) => selectProfile(state)?.coachId;
const selectConcerns = (state) => selectProfile(state)?.concerns;

/** Selects the chosen coach's classes, with those for the member's concerns first. */
export const selectCoachClasses = createSelector(
  [selectSearchIndex, selectCoachId, selectConcerns],
  (searchIndex, coachId, concerns = []) => {
    const isRelevant = (videoClass) => videoClass.concerns.some((id) => concerns.includes(id));
    const classes = searchClasses(searchIndex, { coachId });
    const orderedClasses = [
      ...classes.filter(isRelevant),
      ...classes.filter((videoClass) => !isRelevant(videoClass)),
    ];
    return {
      freeClasses: orderedClasses.filter(({ isFree }) => isFree),
      paidClasses: orderedClasses.filter(({ isFree }) => !isFree),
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
    const watchedSec = coachSessions.reduce((sum, session) => sum + session.watchedSec, 0);
    return {
      classCount: coachSessions.length,
      minuteCount: Math.ceil(watchedSec / secondsInMinute),
    };
  },
);
