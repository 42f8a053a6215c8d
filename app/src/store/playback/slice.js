import { createSlice } from '@reduxjs/toolkit';

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: { areCaptionsOn: true },
  reducers: {
    captionsToggled(state) {
      state.areCaptionsOn = !state.areCaptionsOn;
    },
  },
});

export const { captionsToggled } = playbackSlice.actions;
