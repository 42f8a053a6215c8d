import { getLocalDate, getMoodBefore, getNextUpdatedAt, isSessionCompleted } from '@leeway/domain';
import { randomUUID } from 'expo-crypto';

import { fetchSessionPage } from '../../services/historyApi';
import { selectClassById } from '../catalog/selectors';
import { selectCheckIns } from '../checkIns/selectors';
import { selectTimezone } from '../device/selectors';
import { createHistoryThunks } from '../history/createHistoryThunks';
import { completeSeriesDays } from '../seriesProgress/thunks';
import { selectSessionById, selectSessions } from './selectors';
import { sessionsSlice } from './slice';

const { saveRecord, pullRecords } = createHistoryThunks({
  slice: sessionsSlice,
  fetchPage: fetchSessionPage,
  operation: 'postSession',
  recordKeyPrefix: 'session:',
});

export const pullSessions = pullRecords;

/** Returns a new Session for classId that starts now. It is not stored until saveSession. */
export function createSession(classId) {
  return (dispatch, getState) => {
    const state = getState();
    const now = new Date();
    return {
      id: randomUUID(),
      classId,
      startedAt: now.toISOString(),
      localDate: getLocalDate(now, selectTimezone(state)),
      watchedSec: 0,
      completed: false,
      moodBefore: getMoodBefore({
        checkIns: selectCheckIns(state),
        sessions: selectSessions(state),
        now,
      }),
      moodAfter: null,
    };
  };
}

/**
 * Stores a Session from createSession with its current watchedSec and moodAfter, any number of
 * times. Returns { session, completedSeriesIds }, the series whose last day this call completed.
 */
export function saveSession(sessionFields) {
  return (dispatch, getState) => {
    const previousSession = selectSessionById(getState(), sessionFields.id);
    const { durationSec } = selectClassById(getState(), sessionFields.classId);
    const session = {
      ...sessionFields,
      completed: isSessionCompleted({ watchedSec: sessionFields.watchedSec, durationSec }),
      updatedAt: getNextUpdatedAt(previousSession, new Date()),
    };
    dispatch(saveRecord(session));

    // One Session completes one day, even when the following day has the same class.
    const isNewlyCompleted = session.completed && !previousSession?.completed;
    const completedSeriesIds = isNewlyCompleted ? dispatch(completeSeriesDays(session)) : [];
    return { session, completedSeriesIds };
  };
}
