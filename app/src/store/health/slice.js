import { replaceHealthDayRange } from '@leeway/domain';
import { createSlice, original } from '@reduxjs/toolkit';

/** This state stays on the device: no part of it enters the sync queue. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: {
    // 'notRequested', 'skipped', or the HealthSource's last answer.
    access: 'notRequested',
    days: [],
    transient: { readStatus: 'pending' },
  },
  reducers: {
    healthAccessChanged(state, { payload: access }) {
      state.access = access;
    },
    healthPromptSkipped(state) {
      state.access = 'skipped';
    },
    healthReadStarted(state) {
      // A retry shows as loading; a routine refresh leaves the current result on screen.
      if (state.transient.readStatus === 'failed') {
        state.transient.readStatus = 'pending';
      }
    },
    healthDaysRead(state, { payload: range }) {
      // original() avoids creating a draft for each day of a long history.
      state.days = replaceHealthDayRange(original(state).days, range);
      state.transient.readStatus = 'succeeded';
    },
    healthReadFailed(state) {
      state.transient.readStatus = 'failed';
    },
  },
});

export const {
  healthAccessChanged,
  healthPromptSkipped,
  healthReadStarted,
  healthDaysRead,
  healthReadFailed,
} = healthSlice.actions;
