import { createSelector } from '@reduxjs/toolkit';

import {
  selectAllSeries,
  selectClassesById,
  selectPublishedSeries,
} from '../../store/catalog/selectors';
import { selectAllSeriesProgress } from '../../store/seriesProgress/selectors';

/** Returns the series' classes, ordered by day. */
export const selectSeriesClasses = createSelector(
  [selectClassesById, (state, series) => series.classIds],
  (classesById, classIds) => classIds.map((classId) => classesById[classId]),
);

/** Returns the concern that most of the series' days address. */
export const selectMainConcern = createSelector([selectSeriesClasses], (classes) => {
  const dayCountsByConcern = new Map();
  for (const concern of classes.flatMap(({ concerns }) => concerns)) {
    dayCountsByConcern.set(concern, (dayCountsByConcern.get(concern) ?? 0) + 1);
  }
  const maxDayCount = Math.max(...dayCountsByConcern.values());
  return [...dayCountsByConcern.keys()].find(
    (concern) => dayCountsByConcern.get(concern) === maxDayCount,
  );
});

/** Series can share classes, so each takes its first thumbnail that no earlier series has taken. */
export const selectThumbPathsBySeriesId = createSelector(
  [selectAllSeries, selectClassesById],
  (allSeries, classesById) => {
    const thumbPathsBySeriesId = new Map();
    for (const { id, classIds } of allSeries) {
      const usedPaths = new Set(thumbPathsBySeriesId.values());
      const thumbPaths = classIds.map((classId) => classesById[classId].thumbPath);
      thumbPathsBySeriesId.set(
        id,
        thumbPaths.find((path) => !usedPaths.has(path)) ?? thumbPaths[0],
      );
    }
    return thumbPathsBySeriesId;
  },
);

/** Returns the non-empty sections of the Series tab, in SectionList's format. */
export const selectSeriesSections = createSelector(
  [selectPublishedSeries, selectAllSeriesProgress],
  (allSeries, allProgress) => {
    const statesBySeriesId = new Map(allProgress.map(({ seriesId, state }) => [seriesId, state]));
    const filterByStates = (...states) =>
      allSeries.filter(({ id }) => states.includes(statesBySeriesId.get(id) ?? 'notStarted'));
    return [
      { key: 'active', title: 'In progress', data: filterByStates('active') },
      {
        key: 'available',
        title: 'Choose a series',
        data: filterByStates('notStarted', 'abandoned'),
      },
      { key: 'completed', title: 'Completed', data: filterByStates('completed') },
    ].filter(({ data }) => data.length > 0);
  },
);
