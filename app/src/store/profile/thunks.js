import { getNextUpdatedAt } from '@leeway/domain';

import { attemptRequest } from '../../services/errors';
import { fetchProfile } from '../../services/profileApi';
import { selectIsSignedIn } from '../account/selectors';
import { saveAndQueue } from '../syncQueue/thunks';
import { selectDeviceFields, selectHasOutdatedDeviceFields, selectProfile } from './selectors';
import { deviceFieldsChanged, profileSaved } from './slice';

/** changes holds any of concerns, causes, coachId and reminders. */
export function updateProfile(changes) {
  return (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    const profile = {
      ...previousProfile,
      ...selectDeviceFields(getState()),
      ...changes,
      updatedAt: getNextUpdatedAt(previousProfile, new Date()),
    };
    dispatch(
      saveAndQueue(profileSaved(profile), { operation: 'putProfile', recordKey: 'profile' }),
    );
  };
}

/**
 * Device fields are written only here, on a Profile that was just fetched. The latest write wins,
 * so writing them on a stale copy would undo what the member changed on another phone.
 */
export function pullProfile() {
  return async (dispatch, getState, { httpClient }) => {
    dispatch(profileSaved(await fetchProfile(httpClient)));
    if (selectHasOutdatedDeviceFields(getState())) {
      dispatch(updateProfile({}));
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
