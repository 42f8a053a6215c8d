import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { closeConnection, reopenConnection } from './network';

const MAX_PERSIST_DELAY_MS = 20;

let stopProcess = null;

/** Registers the function that terminateApp calls to stop the running store or app. */
export function registerProcess(stopFunction) {
  stopProcess = stopFunction;
}

/** Kills the app: from this call on, nothing that it does reaches the storage or the server. */
export async function terminateApp() {
  closeConnection();
  const storedRows = { ...AsyncStorage.__INTERNAL_MOCK_STORAGE__ };
  stopProcess?.();
  stopProcess = null;
  await waitForEventLoop();
  jest.advanceTimersByTime(MAX_PERSIST_DELAY_MS);
  await waitForEventLoop();
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = storedRows;
  await reopenConnection();
}
