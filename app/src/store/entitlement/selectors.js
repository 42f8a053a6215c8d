import { getAccessStatus } from '@leeway/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectNow } from '../device/selectors';

const selectEntitlement = (state) => state.entitlement.record;
export const selectMediaToken = (state) => state.entitlement.mediaToken;
export const selectPurchaseStage = (state) => state.entitlement.purchaseStage;
export const selectIsPurchaseInProgress = (state) =>
  state.entitlement.transient.isPurchaseInProgress;
export const selectVerificationCount = (state) => state.entitlement.transient.verificationCount;

/** Returns 'active', 'none' or 'unverified'. */
export const selectAccessStatus = createSelector([selectEntitlement, selectNow], getAccessStatus);

export const selectHasEntitlement = (state) => selectAccessStatus(state) === 'active';

export const selectHasLostEntitlement = ({ entitlement }) =>
  entitlement.hasEverBeenActive && !entitlement.record.active;

/** True after a payment whose verification got no verdict, until one arrives. */
export const selectHasUnverifiedPayment = (state) =>
  selectPurchaseStage(state) === 'paid' && !selectIsPurchaseInProgress(state);
