import { createSlice } from '@reduxjs/toolkit';

import { getDeviceTimezone } from '../../adapters/deviceTimezone';

export function readClock() {
  return { nowMs: Date.now(), timezone: getDeviceTimezone() };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ isOnline: true, ...readClock() }),
  reducers: {
    clockTicked: (state, { payload: clock }) => ({ ...state, ...clock }),
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
});

export const { clockTicked, connectivityChanged } = deviceSlice.actions;
