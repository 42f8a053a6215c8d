import { getFeaturedSeries } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAllSeries, selectClassesById } from '../catalog/selectors';
import { selectToday } from '../device/selectors';
import { selectProfile } from '../profile/selectors';

export const selectAllSeriesProgress = (state) => state.seriesProgress.items;

/** Undefined for a series that was never started. */
export const selectSeriesProgress = (state, seriesId) =>
  selectAllSeriesProgress(state).find((progress) => progress.seriesId === seriesId);

export const selectFeaturedSeries = createSelector(
  [selectAllSeries, selectAllSeriesProgress, selectClassesById, selectProfile, selectToday],
  (allSeries, seriesProgress, classesById, profile, today) =>
    getFeaturedSeries({ allSeries, seriesProgress, classesById, profile, today }),
);
