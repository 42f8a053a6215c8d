import { fetchFavourites } from '../../services/favouritesApi';
import { selectQueuedWrites } from '../syncQueue/selectors';
import { saveAndQueue } from '../syncQueue/thunks';
import { selectFavouriteClassIds, selectIsFavourite } from './selectors';
import { favouriteAdded, favouriteRemoved, favouritesReceived } from './slice';

const RECORD_KEY_PREFIX = 'favourite:';

export function toggleFavourite(classId) {
  return (dispatch, getState) => {
    const recordKey = RECORD_KEY_PREFIX + classId;
    if (selectIsFavourite(getState(), classId)) {
      const action = favouriteRemoved({ classId });
      dispatch(saveAndQueue(action, { operation: 'deleteFavourite', recordKey }));
    } else {
      const action = favouriteAdded({ classId, addedAt: new Date().toISOString() });
      dispatch(saveAndQueue(action, { operation: 'putFavourite', recordKey }));
    }
  };
}

/** Returns the classes whose local state may be newer than a list fetched between both states. */
function getLocallyChangedIds(stateBefore, stateAfter) {
  const states = [stateBefore, stateAfter];
  const queuedIds = states
    .flatMap((state) => selectQueuedWrites(state))
    .filter(({ recordKey }) => recordKey.startsWith(RECORD_KEY_PREFIX))
    .map(({ record }) => record.classId);
  const toggledIds = states
    .flatMap((state) => selectFavouriteClassIds(state))
    .filter((id) => selectIsFavourite(stateBefore, id) !== selectIsFavourite(stateAfter, id));
  return [...queuedIds, ...toggledIds];
}

export function pullFavourites() {
  return async (dispatch, getState, { httpClient }) => {
    const stateBefore = getState();
    const { items } = await fetchFavourites(httpClient);
    const locallyChangedIds = getLocallyChangedIds(stateBefore, getState());
    dispatch(favouritesReceived({ items, locallyChangedIds }));
  };
}
