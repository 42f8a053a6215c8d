import { createSlice } from '@reduxjs/toolkit';

import { syncStarted } from '../lifecycle';

/** status is that of the latest sync: 'idle', 'running', 'succeeded' or 'failed'. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { status: 'idle' },
  reducers: {
    syncFinished: (state, { payload: status }) => ({ status }),
  },
  extraReducers: (builder) => {
    builder.addCase(syncStarted, () => ({ status: 'running' }));
  },
});

export const { syncFinished } = syncSlice.actions;
