import { getNextUpdatedAt, isNewerRecord } from '@leeway/domain';

import { attemptRequest } from '../../services/errors';
import { fetchProfile } from '../../services/profileApi';
import { selectIsSignedIn } from '../account/selectors';
import { selectQueuedRecordKeys } from '../syncQueue/selectors';
import { saveAndQueue } from '../syncQueue/thunks';
import { selectDeviceFields, selectHasOutdatedDeviceFields, selectProfile } from './selectors';
import { deviceFieldsChanged, profileSaved } from './slice';

const RECORD_KEY = 'profile';

function saveProfile(changes, editedAt) {
  return (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    const profile = {
      ...previousProfile,
      ...selectDeviceFields(getState()),
      ...changes,
      updatedAt: getNextUpdatedAt(previousProfile, editedAt),
    };
    dispatch(
      saveAndQueue(profileSaved(profile), { operation: 'putProfile', recordKey: RECORD_KEY }),
    );
  };
}

/** changes holds any of concerns, causes, coachId and reminders. */
export function updateProfile(changes) {
  return saveProfile(changes, new Date());
}

/**
 * Returns true when fetchedProfile, requested between both states, must replace the local one.
 * Once the server has every local edit its copy is final, even with an earlier updatedAt.
 */
function shouldStoreFetchedProfile(fetchedProfile, stateBefore, stateAfter) {
  const localProfile = selectProfile(stateAfter);
  const hasConcurrentEdit =
    localProfile !== selectProfile(stateBefore) ||
    selectQueuedRecordKeys(stateBefore).includes(RECORD_KEY);
  return hasConcurrentEdit
    ? isNewerRecord(fetchedProfile, localProfile)
    : fetchedProfile.updatedAt !== localProfile?.updatedAt;
}

/**
 * Device fields are written only here, on a Profile that was just fetched, and under that Profile's
 * time of edit. The latest write wins, so any later time could undo an edit on another phone.
 */
export function pullProfile() {
  return async (dispatch, getState, { httpClient }) => {
    const stateBefore = getState();
    const fetchedProfile = await fetchProfile(httpClient);
    if (shouldStoreFetchedProfile(fetchedProfile, stateBefore, getState())) {
      dispatch(profileSaved(fetchedProfile));
    }
    if (selectHasOutdatedDeviceFields(getState())) {
      dispatch(saveProfile({}, new Date(selectProfile(getState()).updatedAt)));
    }
  };
}

/** deviceFields holds healthConnected or pushToken. Offline, the next sync writes them. */
export function reportDeviceFields(deviceFields) {
  return async (dispatch, getState) => {
    dispatch(deviceFieldsChanged(deviceFields));
    if (selectIsSignedIn(getState()) && selectHasOutdatedDeviceFields(getState())) {
      await attemptRequest(dispatch(pullProfile()));
    }
  };
}
