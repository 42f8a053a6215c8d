import { createSelector } from '@reduxjs/toolkit';

function excludeWithdrawn(records) {
  return records.filter((record) => !record.isWithdrawn);
}

export const selectCoaches = (state) => state.catalog.coaches;
export const selectHasCatalog = (state) => state.catalog.syncedAt !== null;

/** Includes withdrawn records, which history still refers to. */
export const selectAllClasses = (state) => state.catalog.classes;
export const selectAllSeries = (state) => state.catalog.series;

export const selectPublishedClasses = createSelector([selectAllClasses], excludeWithdrawn);
export const selectPublishedSeries = createSelector([selectAllSeries], excludeWithdrawn);

export const selectClassesById = createSelector([selectAllClasses], (classes) =>
  Object.fromEntries(classes.map((videoClass) => [videoClass.id, videoClass])),
);

export const selectClassById = (state, classId) => selectClassesById(state)[classId];

export const selectCoachById = (state, coachId) =>
  selectCoaches(state).find(({ id }) => id === coachId);

export const selectSeriesById = (state, seriesId) =>
  selectAllSeries(state).find(({ id }) => id === seriesId);
