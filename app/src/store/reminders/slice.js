import { createSlice } from '@reduxjs/toolkit';

/**
 * permission is null until it has been read from the system. plan holds the scheduled reminders
 * and the recently elapsed ones, which must not be scheduled again.
 */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { permission: null, hasAnsweredPrompt: false, plan: [] },
  reducers: {
    pushPermissionRead(state, { payload: permission }) {
      state.permission = permission;
    },
    reminderPromptAnswered(state) {
      state.hasAnsweredPrompt = true;
    },
    remindersPlanned(state, { payload: plan }) {
      state.plan = plan;
    },
  },
});

export const { pushPermissionRead, reminderPromptAnswered, remindersPlanned } =
  remindersSlice.actions;
