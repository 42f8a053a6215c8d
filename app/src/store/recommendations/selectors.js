import { getBestSleepClass, isNightTime, recommendClasses } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAllClasses } from '../catalog/selectors';
import { selectCheckIns } from '../checkIns/selectors';
import { selectNow, selectTimezone } from '../device/selectors';
import { selectHasEntitlement } from '../entitlement/selectors';
import { selectProfile } from '../profile/selectors';
import { selectSessions } from '../sessions/selectors';

/** Selects the argument of the domain's ranking functions, with the device's current time zone. */
export const selectRankingInput = createSelector(
  [
    selectAllClasses,
    selectProfile,
    selectTimezone,
    selectCheckIns,
    selectSessions,
    selectHasEntitlement,
    selectNow,
  ],
  (classes, profile, timezone, checkIns, sessions, hasEntitlement, now) => ({
    classes,
    profile: { ...profile, timezone },
    checkIns,
    sessions,
    hasEntitlement,
    now,
  }),
);

export const selectRecommendations = createSelector([selectRankingInput], recommendClasses);

/** Selects the class behind "Can't sleep?" at night, and null by day. */
export const selectNightSleepClass = createSelector([selectRankingInput], (input) =>
  isNightTime(input.now, input.profile.timezone) ? getBestSleepClass(input) : null,
);
