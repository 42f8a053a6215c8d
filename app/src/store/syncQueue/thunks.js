import { selectQueuedWriteCount } from './selectors';
import { writeQueued } from './slice';

/**
 * Applies localAction to the store and queues its payload for the server.
 * Both are written to disk at once, the queue first, even when the app is in the background.
 */
export function saveAndQueue(localAction, { operation, recordKey }) {
  return (dispatch, getState, { persistor, queueWorker }) => {
    dispatch(writeQueued({ operation, recordKey, record: localAction.payload }));
    dispatch(localAction);
    persistor.flush();
    queueWorker.flushQueue();
  };
}

/** Attempts every queued write, and resolves to the number that remain unsent. */
export function flushSyncQueue() {
  return async (dispatch, getState, { queueWorker }) => {
    await queueWorker.flushQueue();
    return selectQueuedWriteCount(getState());
  };
}
