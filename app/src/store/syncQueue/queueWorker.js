import { showErrorToast } from '../../adapters/toast';
import { ApiError, isRefusal } from '../../services/errors';
import { selectIsSignedIn } from '../account/selectors';
import { OPERATIONS } from './operations';
import { selectQueuedWrites } from './selectors';
import { writeDeferred, writeDequeued, writeRefused } from './slice';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Sends the queued writes, one request at a time, and retries with backoff until none is left. */
export function createQueueWorker({ store, services }) {
  let lastFlush = Promise.resolve();
  let isFlushWaiting = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let retryTimer;

  function getSendableItems() {
    const state = store.getState();
    return selectIsSignedIn(state) ? selectQueuedWrites(state) : [];
  }

  /** Resolves to true when the server answered, whatever the status. */
  async function sendItem({ id, operation, recordKey, record }) {
    const { sendRecord, label } = OPERATIONS[operation];
    try {
      await sendRecord(services.httpClient, record);
      store.dispatch(writeDequeued(id));
      return true;
    } catch (error) {
      if (isRefusal(error)) {
        store.dispatch(writeRefused({ id, recordKey }));
        showErrorToast(`${label} couldn’t be saved to your account.`);
      } else {
        store.dispatch(writeDeferred(id));
      }
      return error instanceof ApiError;
    }
  }

  /** Attempts each item once, after it is on disk, and stops when the server is unreachable. */
  async function sendQueuedItems() {
    const items = getSendableItems();
    await services.persistor.flush();
    for (const item of items) {
      const isStillQueued = getSendableItems().some(({ id }) => id === item.id);
      if (isStillQueued && !(await sendItem(item))) {
        return;
      }
    }
  }

  function scheduleRetry() {
    if (getSendableItems().length === 0) {
      backoffMs = INITIAL_BACKOFF_MS;
      return;
    }
    retryTimer = setTimeout(flushQueue, backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  /** Resolves when the items queued so far have been attempted. Concurrent calls share one run. */
  function flushQueue() {
    if (!isFlushWaiting) {
      isFlushWaiting = true;
      lastFlush = lastFlush.then(async () => {
        isFlushWaiting = false;
        cancelRetry();
        await sendQueuedItems();
        scheduleRetry();
      });
    }
    return lastFlush;
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
  }

  return { flushQueue, cancelRetry };
}
