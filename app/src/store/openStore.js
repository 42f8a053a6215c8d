import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createAuthTokenCache } from '../services/authTokenCache';
import { createHttpClient } from '../services/httpClient';
import { startAccountEffects } from './account/effects';
import { authTokenRejected } from './account/slice';
import { startDataExportEffects } from './dataExport/effects';
import { startDeviceEffects } from './device/effects';
import { startEntitlementEffects } from './entitlement/effects';
import { startHealthEffects } from './health/effects';
import { appForegrounded } from './lifecycle';
import { openStateStorage } from './persistence/openStateStorage';
import { startRemindersEffects } from './reminders/effects';
import { createRootReducer, STORAGE_KEYS } from './rootReducer';
import { startSyncEffects } from './sync/effects';
import { createQueueWorker } from './syncQueue/queueWorker';

// Each takes { store, services, startListening } and may return a cleanup function.
const EFFECT_STARTERS = [
  startDeviceEffects,
  startAccountEffects,
  startSyncEffects,
  startEntitlementEffects,
  startHealthEffects,
  startRemindersEffects,
  startDataExportEffects,
];

function rehydrateStore(store) {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/**
 * Resolves to { store, startEffects } with the stored state loaded, or rejects having written
 * nothing. startEffects() starts all background work and returns the function that stops it.
 */
export async function openStore(platformServices) {
  const storage = await openStateStorage(STORAGE_KEYS);
  const listeners = createListenerMiddleware();
  const services = { ...platformServices };
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  // These services need the store, and its thunks need them.
  services.persistor = await rehydrateStore(store);
  services.authTokenCache = createAuthTokenCache(services.tokenStore);
  services.httpClient = createHttpClient({
    apiUrl: services.apiUrl,
    authTokenCache: services.authTokenCache,
    onUnauthorized: () => store.dispatch(authTokenRejected()),
  });
  services.queueWorker = createQueueWorker({ store, services });

  function startEffects() {
    const context = { store, services, startListening: listeners.startListening };
    const cleanups = EFFECT_STARTERS.map((startFeatureEffects) => startFeatureEffects(context));
    store.dispatch(appForegrounded());
    return () => {
      listeners.clearListeners();
      cleanups.forEach((cleanup) => cleanup?.());
    };
  }

  return { store, startEffects };
}
