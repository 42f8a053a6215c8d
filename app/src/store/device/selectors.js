import { getLocalDate } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

export const selectIsOnline = (state) => state.device.isOnline;
export const selectTimezone = (state) => state.device.timezone;

/** For display and ranking: it advances each minute and on foreground. Records use new Date(). */
export const selectNow = createSelector([(state) => state.device], ({ nowMs }) => new Date(nowMs));

export const selectToday = createSelector([selectNow, selectTimezone], getLocalDate);
