import { createSlice } from '@reduxjs/toolkit';

export const seriesProgressSlice = createSlice({
  name: 'seriesProgress',
  initialState: { items: [] },
  reducers: {
    seriesProgressSaved(state, { payload: progress }) {
      const otherItems = state.items.filter(({ seriesId }) => seriesId !== progress.seriesId);
      state.items = [...otherItems, progress];
    },
  },
});

export const { seriesProgressSaved } = seriesProgressSlice.actions;
