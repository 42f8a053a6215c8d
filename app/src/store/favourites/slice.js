import { createSlice } from '@reduxjs/toolkit';

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: { items: [] },
  reducers: {
    favouriteAdded(state, { payload: favourite }) {
      state.items.push(favourite);
    },
    favouriteRemoved(state, { payload: favourite }) {
      state.items = state.items.filter(({ classId }) => classId !== favourite.classId);
    },
    /** Takes the server's list, except for the classes in locallyChangedIds. */
    favouritesReceived(state, { payload: { items, locallyChangedIds } }) {
      state.items = [
        ...items.filter(({ classId }) => !locallyChangedIds.includes(classId)),
        ...state.items.filter(({ classId }) => locallyChangedIds.includes(classId)),
      ];
    },
  },
});

export const { favouriteAdded, favouriteRemoved, favouritesReceived } = favouritesSlice.actions;
