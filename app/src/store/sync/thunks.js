import { attemptRequest } from '../../services/errors';
import { selectAuthSubject, selectIsSignedIn } from '../account/selectors';
import { pullCatalog } from '../catalog/thunks';
import { pullCheckIns } from '../checkIns/thunks';
import { pullFavourites } from '../favourites/thunks';
import { syncStarted } from '../lifecycle';
import { pullProfile } from '../profile/thunks';
import { pullSeriesProgress } from '../seriesProgress/thunks';
import { pullSessions } from '../sessions/thunks';
import { flushSyncQueue } from '../syncQueue/thunks';
import { syncFinished } from './slice';

const SYNC_STEPS = [
  pullProfile,
  pullCatalog,
  flushSyncQueue,
  pullCheckIns,
  pullSessions,
  pullFavourites,
  pullSeriesProgress,
];

/** Sends the queue and fetches what changed on the server. A failed request only sets the status. */
export function syncWithServer() {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const authSubject = selectAuthSubject(getState());
    dispatch(syncStarted());
    const results = await Promise.all(
      SYNC_STEPS.map((createThunk) => attemptRequest(dispatch(createThunk()))),
    );
    if (authSubject === selectAuthSubject(getState())) {
      dispatch(syncFinished(results.every(Boolean) ? 'succeeded' : 'failed'));
    }
  };
}
