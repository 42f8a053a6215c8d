import { createSelector } from '@reduxjs/toolkit';

export const selectFavouriteClassIds = createSelector(
  [(state) => state.favourites.items],
  (items) => items.map(({ classId }) => classId),
);

export const selectIsFavourite = (state, classId) =>
  selectFavouriteClassIds(state).includes(classId);
