import { createSelector } from '@reduxjs/toolkit';

import { selectCoachById } from '../catalog/selectors';
import { selectTimezone } from '../device/selectors';

/** Null until the Profile has been fetched after sign-in. */
export const selectProfile = (state) => state.profile.record;

export const selectIsOnboarded = (state) => Boolean(selectProfile(state)?.coachId);
export const selectChosenCoach = (state) => selectCoachById(state, selectProfile(state)?.coachId);

/** Selects the Profile fields whose values come from the device instead of from the member. */
export const selectDeviceFields = createSelector(
  [(state) => state.profile.transient.deviceFields, selectTimezone],
  (deviceFields, timezone) => ({ ...deviceFields, timezone }),
);

export function selectHasOutdatedDeviceFields(state) {
  const isOutdated = ([field, value]) => selectProfile(state)[field] !== value;
  return selectIsOnboarded(state) && Object.entries(selectDeviceFields(state)).some(isOutdated);
}
