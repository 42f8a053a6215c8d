import { createSelector } from '@reduxjs/toolkit';

import {
  selectClassById,
  selectPublishedClasses,
  selectPublishedSeries,
  selectSeriesById,
} from '../../store/catalog/selectors';
import { selectThumbPathsBySeriesId } from '../series/selectors';

const selectPaidClasses = createSelector([selectPublishedClasses], (classes) =>
  classes.filter(({ isFree }) => !isFree),
);

export const selectPaidContentCounts = createSelector(
  [selectPublishedClasses, selectPaidClasses, selectPublishedSeries],
  (classes, paidClasses, allSeries) => ({
    classCount: classes.length,
    paidClassCount: paidClasses.length,
    coachCount: new Set(paidClasses.map(({ coachId }) => coachId)).size,
    seriesCount: allSeries.length,
  }),
);

/** Returns the class or series that the Paywall's destination opens, or undefined. */
export function selectBlockedItem(state, destination) {
  const { classId, seriesId } = destination?.params ?? {};
  return selectClassById(state, classId) ?? selectSeriesById(state, seriesId);
}

function selectBlockedThumbPath(state, destination) {
  const blockedItem = selectBlockedItem(state, destination);
  return blockedItem?.thumbPath ?? selectThumbPathsBySeriesId(state).get(blockedItem?.id);
}

/** Returns up to three different thumbnails of paid classes, the blocked item's first. */
export const selectArtworkPaths = createSelector(
  [selectBlockedThumbPath, selectPaidClasses],
  (blockedThumbPath, paidClasses) => {
    const thumbPaths = [blockedThumbPath, ...paidClasses.map(({ thumbPath }) => thumbPath)];
    return [...new Set(thumbPaths.filter(Boolean))].slice(0, 3);
  },
);
