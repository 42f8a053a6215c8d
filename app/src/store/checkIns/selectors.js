import { getLatestCheckIn } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

export const selectCheckIns = (state) => state.checkIns.items;
export const selectLatestCheckIn = createSelector([selectCheckIns], getLatestCheckIn);
