import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { showErrorToast } from '../adapters/toast';
import { accountSlice } from './account/slice';
import { catalogSlice } from './catalog/slice';
import { checkInsSlice } from './checkIns/slice';
import { deviceSlice } from './device/slice';
import { entitlementSlice } from './entitlement/slice';
import { favouritesSlice } from './favourites/slice';
import { healthSlice } from './health/slice';
import { memberDataCleared } from './lifecycle';
import { playbackSlice } from './playback/slice';
import { profileSlice } from './profile/slice';
import { remindersSlice } from './reminders/slice';
import { seriesProgressSlice } from './seriesProgress/slice';
import { sessionsSlice } from './sessions/slice';
import { syncSlice } from './sync/slice';
import { syncQueueSlice } from './syncQueue/slice';

// A change to the shape of a persisted slice needs a new version and a redux-persist migration.
const STORAGE_FORMAT_VERSION = 1;
const STORAGE_KEY_PREFIX = 'leeway:';

const MEMBER_SLICES = [
  syncQueueSlice,
  accountSlice,
  profileSlice,
  checkInsSlice,
  sessionsSlice,
  favouritesSlice,
  seriesProgressSlice,
  entitlementSlice,
  healthSlice,
  remindersSlice,
  playbackSlice,
];
const PERSISTED_SLICES = [...MEMBER_SLICES, catalogSlice];

export const STORAGE_KEYS = PERSISTED_SLICES.map((slice) => STORAGE_KEY_PREFIX + slice.name);

function createMemberReducer(slice) {
  return (state, action) =>
    slice.reducer(memberDataCleared.match(action) ? undefined : state, action);
}

/** Each slice has its own storage key. Its `transient` field, if it has one, is not stored. */
function createPersistedReducer(slice, storage) {
  const config = {
    key: slice.name,
    keyPrefix: STORAGE_KEY_PREFIX,
    version: STORAGE_FORMAT_VERSION,
    blacklist: ['transient'],
    storage,
    serialize: false,
    deserialize: false,
    timeout: 0,
    writeFailHandler: () =>
      showErrorToast('Leeway couldn’t save to this phone. Is its storage full?'),
  };
  const reducer = MEMBER_SLICES.includes(slice) ? createMemberReducer(slice) : slice.reducer;
  return persistReducer(config, reducer);
}

export function createRootReducer(storage) {
  const persistedReducers = PERSISTED_SLICES.map((slice) => [
    slice.name,
    createPersistedReducer(slice, storage),
  ]);
  return combineReducers({
    ...Object.fromEntries(persistedReducers),
    device: deviceSlice.reducer,
    sync: createMemberReducer(syncSlice),
  });
}
