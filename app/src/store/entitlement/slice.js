import { createAction, createSlice } from '@reduxjs/toolkit';

/** The store may hold a purchase that our server has not verified. */
export const purchaseRecoveryRequested = createAction('entitlement/purchaseRecoveryRequested');

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    record: { active: false, productId: null, expiresAt: null, checkedAt: null },
    mediaToken: null,
    hasEverBeenActive: false,
    // How far this member's unverified purchase got: null, 'started' or 'paid'.
    purchaseStage: null,
    transient: { isPurchaseInProgress: false, verificationCount: 0 },
  },
  reducers: {
    /** Converts the server's times to the device's clock, which later comparisons use. */
    entitlementReceived(state, { payload: { response, nowMs } }) {
      const { active, productId, expiresAt, checkedAt, mediaToken, mediaTokenExpiresAt } = response;
      const tokenLifetimeMs = Date.parse(mediaTokenExpiresAt) - Date.parse(checkedAt);
      state.record = { active, productId, expiresAt, checkedAt: new Date(nowMs).toISOString() };
      state.hasEverBeenActive ||= active;
      state.mediaToken = active
        ? { value: mediaToken, expiresAtMs: nowMs + tokenLifetimeMs }
        : null;
    },
    purchaseStarted(state) {
      state.purchaseStage = 'started';
      state.transient.isPurchaseInProgress = true;
    },
    purchaseStageChanged(state, { payload: purchaseStage }) {
      state.purchaseStage = purchaseStage;
    },
    purchaseEnded(state) {
      state.transient.isPurchaseInProgress = false;
    },
    receiptVerified(state) {
      state.purchaseStage = null;
      state.transient.verificationCount += 1;
    },
  },
});

export const {
  entitlementReceived,
  purchaseEnded,
  purchaseStageChanged,
  purchaseStarted,
  receiptVerified,
} = entitlementSlice.actions;
