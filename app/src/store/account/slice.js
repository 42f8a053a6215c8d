import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../lifecycle';

/**
 * status is 'signedOut', 'signedIn', or 'expired' after a 401, which keeps the member's data and
 * queue. The iOS keychain survives a reinstall, so this status decides, never a stored authToken.
 */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'signedOut', email: null, authSubject: null },
  reducers: {
    authTokenRejected(state) {
      if (state.status === 'signedIn') {
        state.status = 'expired';
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload }) => ({ status: 'signedIn', ...payload }));
  },
});

export const { authTokenRejected } = accountSlice.actions;
