import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { closeConnection, reopenConnection } from './network';
import { copyStoredRows, restoreStoredRows } from './storage';

const MAX_PERSIST_DELAY_MS = 20;

let stopProcess = null;

/** Registers the function that terminateApp calls to stop the running store or app. */
export function registerProcess(stopFunction) {
  stopProcess = stopFunction;
}

/** Kills the app: from this call on, nothing that it does reaches the storage or the server. */
export async function terminateApp() {
  closeConnection();
  const storedRows = copyStoredRows();
  stopProcess?.();
  stopProcess = null;
  await waitForEventLoop();
  jest.advanceTimersByTime(MAX_PERSIST_DELAY_MS);
  await waitForEventLoop();
  restoreStoredRows(storedRows);
  await reopenConnection();
}
