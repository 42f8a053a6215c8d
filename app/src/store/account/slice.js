import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../lifecycle';
import { syncFinished } from '../sync/slice';

/**
 * status is 'signedOut', 'signedIn', or 'expired' after a 401, which keeps the member's data and
 * queue. The iOS keychain survives a reinstall, so this status decides, never a stored authToken.
 */
export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    status: 'signedOut',
    email: null,
    authSubject: null,
    hasUnconfirmedDeletion: false,
  },
  reducers: {
    deletionRequested(state) {
      state.hasUnconfirmedDeletion = true;
    },
    authTokenRejected(state) {
      if (state.status === 'signedIn') {
        state.status = 'expired';
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload }) => ({
      ...state,
      ...payload,
      status: 'signedIn',
    }));
    builder.addCase(syncFinished, (state, { payload: syncStatus }) => {
      if (syncStatus === 'succeeded') {
        state.hasUnconfirmedDeletion = false;
      }
    });
  },
});

export const { authTokenRejected, deletionRequested } = accountSlice.actions;
