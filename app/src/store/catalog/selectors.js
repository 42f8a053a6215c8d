import { createSelector } from '@reduxjs/toolkit';

function excludeWithdrawn(records) {
  return records.filter((record) => !record.isWithdrawn);
}

export const selectHasCatalog = (state) => state.catalog.syncedAt !== null;

/** Includes withdrawn records, which history still refers to. */
const selectAllCoaches = (state) => state.catalog.coaches;
export const selectAllClasses = (state) => state.catalog.classes;
export const selectAllSeries = (state) => state.catalog.series;

export const selectPublishedCoaches = createSelector([selectAllCoaches], excludeWithdrawn);
export const selectPublishedClasses = createSelector([selectAllClasses], excludeWithdrawn);
export const selectPublishedSeries = createSelector([selectAllSeries], excludeWithdrawn);

export const selectClassesById = createSelector([selectAllClasses], (classes) =>
  Object.fromEntries(classes.map((videoClass) => [videoClass.id, videoClass])),
);

export const selectClassById = (state, classId) => selectClassesById(state)[classId];

export const selectCoachById = (state, coachId) =>
  selectAllCoaches(state).find(({ id }) => id === coachId);

export const selectSeriesById = (state, seriesId) =>
  selectAllSeries(state).find(({ id }) => id === seriesId);
