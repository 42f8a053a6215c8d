import { createSlice } from '@reduxjs/toolkit';

/** transient.deviceFields holds this device's values for healthConnected and pushToken. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: { record: null, transient: { deviceFields: {} } },
  reducers: {
    profileSaved(state, { payload: profile }) {
      state.record = profile;
    },
    deviceFieldsChanged(state, { payload: deviceFields }) {
      Object.assign(state.transient.deviceFields, deviceFields);
    },
  },
});

export const { profileSaved, deviceFieldsChanged } = profileSlice.actions;
