import { selectIsOnline } from '../device/selectors';
import { connectivityChanged } from '../device/slice';
import { appForegrounded, signedIn } from '../lifecycle';
import { syncFinished } from './slice';
import { syncWithServer } from './thunks';

const RETRY_DELAY_MS = 30_000;

function isSyncTrigger(action) {
  const isReconnect = connectivityChanged.match(action) && action.payload;
  return isReconnect || appForegrounded.match(action) || signedIn.match(action);
}

export function startSyncEffects({ services, startListening }) {
  startListening({
    predicate: isSyncTrigger,
    effect: (action, { dispatch }) => dispatch(syncWithServer()),
  });

  startListening({
    actionCreator: syncFinished,
    async effect({ payload: status }, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (status === 'failed' && selectIsOnline(getState())) {
        await delay(RETRY_DELAY_MS);
        dispatch(syncWithServer());
      }
    },
  });

  return services.queueWorker.cancelRetry;
}
