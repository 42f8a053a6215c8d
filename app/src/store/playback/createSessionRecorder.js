import { submitCheckIn } from '../checkIns/thunks';
import { createSession, saveSession } from '../sessions/thunks';

/** Records one visit to the Player under one Session id. Nothing is stored until it has content. */
export function createSessionRecorder(dispatch, classId) {
  let session = dispatch(createSession(classId));
  let completedSeriesId = null;

  function saveChanges(changes) {
    const result = dispatch(saveSession({ ...session, ...changes }));
    session = result.session;
    completedSeriesId = result.completedSeriesIds[0] ?? completedSeriesId;
  }

  return {
    isCompleted: () => session.completed,
    getCompletedSeriesId: () => completedSeriesId,
    saveWatchedSec(watchedSec) {
      if (watchedSec > session.watchedSec) saveChanges({ watchedSec });
    },
    /** mood and stress are null when unanswered. A CheckIn needs both. */
    saveAnswers({ mood, stress }) {
      if (mood === null) return;
      saveChanges({ moodAfter: mood });
      if (stress !== null) dispatch(submitCheckIn({ mood, stress, source: 'postClass' }));
    },
  };
}
