import { getLatestCheckIn, getRecentCheckIn, HOME_CHECK_IN_WINDOW_MS } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectNow } from '../device/selectors';

export const selectCheckIns = (state) => state.checkIns.items;
export const selectLatestCheckIn = createSelector([selectCheckIns, selectNow], getLatestCheckIn);

/** True for 30 minutes after an answer, during which Home does not ask again. */
export const selectHasCurrentCheckIn = createSelector(
  [selectCheckIns, selectNow],
  (checkIns, now) =>
    getRecentCheckIn({ checkIns, now, windowMs: HOME_CHECK_IN_WINDOW_MS }) !== null,
);
