import { selectHasEntitlement, selectIsPurchaseInProgress } from './selectors';
import {
  purchaseEnded,
  purchaseRecoveryRequested,
  purchaseStageChanged,
  purchaseStarted,
} from './slice';
import { syncEntitlement, verifyPurchase } from './thunks';

export function fetchOffers() {
  return (dispatch, getState, { billing }) => billing.getOffers();
}

function requestPayment(productId) {
  return async (dispatch, getState, { billing, persistor }) => {
    // purchaseStage is stored first, because the process can end while the store's sheet is open.
    await persistor.flush();
    try {
      const result = await billing.purchase(productId);
      if (result.status !== 'pending') {
        dispatch(purchaseStageChanged(result.status === 'purchased' ? 'paid' : null));
      }
      return result;
    } catch (error) {
      dispatch(purchaseStageChanged(null));
      throw error;
    }
  };
}

/**
 * Resolves to 'subscribed', 'pending', 'cancelled', 'refused', 'unreachable', or 'skipped' while
 * another purchase is in progress. Rejects with the store's message when the payment fails.
 */
export function purchaseSubscription(productId) {
  return async (dispatch, getState) => {
    // Nobody is charged who already has access, or while our server cannot grant it.
    const isSynced = await dispatch(syncEntitlement());
    if (selectHasEntitlement(getState())) {
      return 'subscribed';
    }
    if (selectIsPurchaseInProgress(getState())) {
      return 'skipped';
    }
    if (!isSynced) {
      return 'unreachable';
    }

    let outcome;
    dispatch(purchaseStarted());
    try {
      const { status, purchase } = await dispatch(requestPayment(productId));
      outcome =
        status === 'purchased'
          ? await dispatch(verifyPurchase(purchase, { allowTransfer: true }))
          : status;
    } finally {
      dispatch(purchaseEnded());
    }
    if (outcome === 'unreachable') {
      dispatch(purchaseRecoveryRequested());
    }
    return outcome;
  };
}

/**
 * Resolves to 'subscribed', 'notFound', 'refused' or 'unreachable'.
 * Rejects with the store's message when the store fails.
 */
export function restoreSubscription() {
  return async (dispatch, getState, { billing }) => {
    const purchase = await billing.restore();
    return purchase ? dispatch(verifyPurchase(purchase, { allowTransfer: true })) : 'notFound';
  };
}
